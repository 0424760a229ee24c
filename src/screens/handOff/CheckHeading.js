import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText, Chip, Row, TabStrip } from '../../components';
import { describeParties } from '../../domain/custody/checkOff/wording';
import { translatePlace } from '../../domain/custody/places';
import { t } from '../../domain/language';
import { useChecked } from '../../store/handOffs';
import { colors, space } from '../../theme';
import CheckProgress from './CheckProgress';

const NARROW_WINDOW = 375;

// Without `view` there are no tabs.
const CheckHeading = ({ view, onChange, onOpen }) => {
  // A colleague may change the receiver during the check-off.
  const { parties, isStoring, place } = useChecked(({ job, ...checkOff }) => {
    const handOff = job.contents.get('handOffs', checkOff.handOff.id);
    return {
      parties: describeParties(job, handOff),
      isStoring: handOff.storage,
      place: translatePlace(checkOff.place()),
    };
  });
  const summary = useChecked(checkOff => checkOff.summary());
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW;
  const views = [
    { value: 'numbers', label: t('Numbers') },
    {
      value: 'outstanding',
      label: isNarrow || summary.hasPlaces ? t('Left') : t('Outstanding'),
      count: summary.counts.unchecked + summary.counts.disputed,
    },
    summary.hasPlaces && { value: 'places', label: t('By vault') },
    { value: 'rooms', label: t('By room') },
    { value: 'keypad', label: t('Keypad') },
  ].filter(Boolean);
  return (
    <View style={styles.heading}>
      <View style={[styles.progress, !view && styles.alone]}>
        <Row spread>
          <AppText variant="label" maxFontSizeMultiplier={1.4}>
            {parties}
          </AppText>
          {(isStoring || place !== '') && (
            <Chip
              icon="warehouse"
              label={place || t('Set the vault')}
              selected={place !== ''}
              maxFontSizeMultiplier={1.2}
              style={styles.place}
              onPress={() => onOpen({ name: 'place' })}
            />
          )}
        </Row>
        <CheckProgress summary={summary} />
      </View>
      {view && (
        <TabStrip
          snug
          label={t('Check by')}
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
  place: { flexShrink: 0, maxWidth: '55%' },
  alone: { paddingBottom: space.md },
});

export default CheckHeading;
