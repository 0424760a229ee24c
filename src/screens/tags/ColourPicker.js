import { StyleSheet, View } from 'react-native';
import { AppText, FieldNote, Icon, Touchable } from '../../components';
import { colourName } from '../../domain/tags/rolls';
import { rollColours } from '../../domain/records/schemas/tags';
import { colors, radius, rollColors, space } from '../../theme';

const ColourPicker = ({ value, error, onChange }) => (
  <View>
    <View role="group" aria-label="Colour" style={styles.grid}>
      {rollColours.map(colour => {
        const { fill, ink, edge } = rollColors[colour];
        const selected = colour === value;
        return (
          <Touchable
            key={colour}
            label={colourName(colour)}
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
            <AppText color={colors.navy}>{colourName(colour)}</AppText>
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
