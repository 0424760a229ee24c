import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import {
  stateNames,
  findLineState,
} from '../../domain/custody/checkOff/wording';
import { t } from '../../domain/language';
import { colors, radius } from '../../theme';
import cellStyles from './cellStyles';
import { lineLooks } from './looks';
import useShownItem from './useShownItem';

const GridCell = ({ no, itemId, onOpen }) => {
  const { line, isTouched, ...press } = useShownItem(itemId, onOpen);
  if (!line) {
    return null;
  }
  const state = findLineState(line);
  const { fill, ink, edge = fill, icon } = lineLooks[state];
  const { tagLabel, name } = line.item;
  return (
    <Touchable
      testID="cell"
      label={`${no}, ${t(stateNames[state])}: ${tagLabel} ${translateItemName(name)}`}
      style={[cellStyles.cell, { backgroundColor: fill, borderColor: edge }]}
      {...press}
    >
      <AppText
        variant={no > 9999 ? 'labelStrong' : 'title'}
        color={ink}
        maxFontSizeMultiplier={1.4}
        style={styles.number}
      >
        {no}
      </AppText>
      {icon && <Icon name={icon} size={16} color={ink} />}
      {isTouched && <View style={styles.ring} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -2,
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: colors.navy,
  },
  number: { flexShrink: 0 },
});

export default GridCell;
