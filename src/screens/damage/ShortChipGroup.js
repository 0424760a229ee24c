import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components';
import { t } from '../../domain/language';
import { space } from '../../theme';

// Shows the first options and any that are chosen. "More…" shows the rest.
const ShortChipGroup = ({ options, first, moreLabel, ...group }) => {
  const [showsAll, setShowsAll] = useState(false);
  const chosen = [group.value].flat();
  const shown = options.filter(
    (option, at) => showsAll || at < first || chosen.includes(option.value),
  );
  return (
    <View style={styles.wide}>
      <ChipGroup options={shown} {...group}>
        {shown.length < options.length && (
          <Chip
            label={t('More…')}
            aria-label={moreLabel}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  // Four chips then fit across a card on most phones.
  wide: { marginRight: -space.sm },
});

export default ShortChipGroup;
