import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { TabStrip } from '../../components';
import { useChecked, useCheckOff } from '../../store/handOffs';
import { colors, space } from '../../theme';
import CheckProgress from './CheckProgress';

const NARROW_WINDOW = 375;

// Without `view` there are no tabs.
const CheckHeading = ({ view, onChange }) => {
  const { handOff } = useCheckOff();
  const summary = useChecked(checkOff => checkOff.summary());
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW;
  const views = [
    { value: 'numbers', label: 'Numbers' },
    {
      value: 'outstanding',
      label: isNarrow ? 'Left' : 'Outstanding',
      count: summary.counts.unchecked,
    },
    { value: 'rooms', label: 'By room' },
    { value: 'keypad', label: 'Keypad' },
  ];
  return (
    <View style={styles.heading}>
      <View style={[styles.progress, !view && styles.alone]}>
        <CheckProgress handOff={handOff} summary={summary} />
      </View>
      {view && (
        <TabStrip
          snug
          label="Check by"
          options={views}
          value={view}
          onChange={onChange}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  progress: { paddingHorizontal: space.md, paddingTop: space.sm },
  alone: { paddingBottom: space.md },
});

export default CheckHeading;
