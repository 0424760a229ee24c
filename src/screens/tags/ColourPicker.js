import { StyleSheet, View } from 'react-native';
import { AppText, FieldNote, Icon, Touchable } from '../../components';
import { t } from '../../domain/language';
import { rollColours } from '../../domain/records/schemas/tags';
import { translateColor } from '../../domain/tags/translate';
import { colors, radius, rollColors, space } from '../../theme';

const ColourPicker = ({ value, error, onChange }) => (
  <View>
    <View role="group" aria-label={t('Color')} style={styles.grid}>
      {rollColours.map(colour => {
        const { fill, ink, edge } = rollColors[colour];
        const selected = colour === value;
        return (
          <Touchable
            key={colour}
            label={translateColor(colour)}
            selected={selected}
            onPress={() => onChange(colour)}
            style={[styles.option, selected && styles.selected]}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: fill, borderColor: edge },
              ]}
            >
              {selected && <Icon name="check" size={18} color={ink} />}
            </View>
            <AppText color={colors.navy}>{translateColor(colour)}</AppText>
          </Touchable>
        );
      })}
    </View>
    <FieldNote error={error} />
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: '30%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.field },
  swatch: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});

export default ColourPicker;
