import { useEffect } from 'react';
import {
  AppText,
  Card,
  ListRow,
  PillButton,
  SectionHeading,
} from '../../components';
import { translateCrewName } from '../../domain/custody/parties';
import { plural, t } from '../../domain/language';
import { askAfterColleagues } from '../../store/actions/crewOnJob';
import { useAsync } from '../../store/useAsync';
import { tones } from '../../theme';
import { formatDateTime } from '../../utils/dates';

const describeHearing = ({ isUser, heardAt }) => {
  if (isUser) {
    return t('This phone');
  }
  return heardAt
    ? t('Last heard from {time}', { time: formatDateTime(heardAt) })
    : t('Not heard from');
};

// With a signal, colleagues who have just synced need not be asked.
const CrewOnJob = ({ crew: { members, wasPassedOn }, onHeard, onGetWork }) => {
  const { data: lastSyncs } = useAsync(
    members.length > 1 ? askAfterColleagues : null,
  );

  useEffect(() => {
    if (lastSyncs) {
      onHeard();
    }
  }, [lastSyncs, onHeard]);

  return (
    <>
      <SectionHeading title={t('Who listed this house?')} />
      <Card flush>
        {members.map(member => (
          <ListRow
            key={member.userId}
            icon={member.isCurrent ? 'cellphone-check' : 'alert-outline'}
            color={member.isCurrent ? undefined : tones.warning.ink}
            title={translateCrewName(member.name)}
            subtitle={describeHearing(member)}
            right={
              <AppText>
                {plural(member.itemCount, '{count} piece', '{count} pieces')}
              </AppText>
            }
          />
        ))}
      </Card>
      {wasPassedOn && (
        <AppText variant="label">
          {t(
            'Anyone who read this phone’s code and is not listed has not passed their pieces back.',
          )}
        </AppText>
      )}
      <PillButton
        variant="outline"
        icon="qrcode-scan"
        label={t('Get their pieces')}
        onPress={onGetWork}
      />
    </>
  );
};

export default CrewOnJob;
