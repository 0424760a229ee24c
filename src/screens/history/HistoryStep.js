import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { stepWords } from '../../domain/custody/checkOff/wording';
import { partyName } from '../../domain/custody';
import { translateCrewName } from '../../domain/custody/parties';
import { t } from '../../domain/language';
import { colors, space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import DamageNote from './DamageNote';
import TimelineStep from './TimelineStep';

const LOOKS = {
  listed: { icon: 'tag-outline', tone: 'info' },
  noted: { icon: 'pencil-outline', tone: 'warning' },
  late: { icon: 'cellphone-arrow-down', tone: 'warning' },
  staying: { icon: 'home-outline', tone: 'info' },
  present: { icon: 'check', tone: 'success' },
  missing: { icon: 'close', tone: 'missing' },
  damaged: { icon: 'triangle', tone: 'damaged' },
  short: { icon: 'circle-half-full', tone: 'error' },
};

const chooseLook = ({ kind, result, shortBy }) =>
  LOOKS[result === 'present' && shortBy > 0 ? 'short' : (result ?? kind)];

const HistoryStep = ({ job, item, step, isLast }) => {
  const { kind, title, at, from, to, custody, damages, isSigned } = step;
  const by = translateCrewName(step.by);
  return (
    <TimelineStep
      {...chooseLook(step)}
      title={t(title)}
      time={formatDateTime(at)}
      isLast={isLast}
    >
      {kind === 'handOff' && step.result !== 'staying' && (
        <AppText>
          {t('{from} to {to}', { from: partyName(from), to: partyName(to) })}
        </AppText>
      )}
      <AppText variant="label">
        {kind === 'handOff'
          ? `${stepWords(step, item)} · ${by}`
          : t('By {name}', { name: by })}
      </AppText>
      {kind === 'handOff' && !isSigned && (
        <AppText variant="label">
          {t(
            'Only the crew’s report records this. It is not signed by both parties.',
          )}
        </AppText>
      )}
      {kind === 'late' && (
        <AppText variant="label">
          {isSigned ? t('Signed on an exception report') : t('Not signed for')}
        </AppText>
      )}
      {damages.length > 0 && (
        <View style={styles.damages}>
          <AppText variant="labelStrong" color={colors.warning}>
            {t('First appeared in the custody of {custody}', { custody })}
          </AppText>
          {damages.map(damage => (
            <DamageNote key={damage.id} job={job} damage={damage} />
          ))}
        </View>
      )}
    </TimelineStep>
  );
};

const styles = StyleSheet.create({
  damages: {
    gap: space.xs,
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});

export default HistoryStep;
