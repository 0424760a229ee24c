import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { english, t } from '../../domain/language';
import { attentionReasons } from '../../domain/office/attention';
import { isAdmin } from '../../domain/roles';
import { useShipmentAttention } from '../../store/office';
import { useUser } from '../../store/workspace';
import { findCause } from './attentionCauses';

// The reasons that nothing else on a shipment's screen tells of.
const notices = {
  silentCrew: { advice: english('Work on this job may still be on a phone.') },
  uploads: {
    advice: english(
      'They arrive when that phone has a signal and the app is open.',
    ),
  },
  overdue: {
    advice: english('Ask its crew, or change its date, close it or delete it.'),
  },
  load: { action: english('Open the load') },
};

const UnsettledNotices = ({ shipment }) => {
  const navigation = useNavigation();
  const isAdministering = isAdmin(useUser());
  return useShipmentAttention(shipment)
    .filter(
      ({ reason }) => reason === 'load' || (isAdministering && notices[reason]),
    )
    .map(row => {
      const { advice, action } = notices[row.reason];
      return (
        <Notice
          key={row.id}
          tone="warning"
          title={t(attentionReasons[row.reason].label)}
          message={[row.message, advice && t(advice)].filter(Boolean).join(' ')}
          action={
            action && {
              label: t(action),
              onPress: () => navigation.navigate(...findCause(row)),
            }
          }
        />
      );
    });
};

export default UnsettledNotices;
