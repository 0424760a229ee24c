import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LinkButton, Notice } from '../../components';
import { t } from '../../domain/language';
import { listNotices } from '../../domain/notices';
import { dismissNotice, saveOfferedEdits } from '../../store/actions/notices';
import { useUser, useWorkspace } from '../../store/workspace';
import { formatDateTime } from '../../utils/dates';

const SHOWN_AT_FIRST = 3;

// What others did to the shipment that this user should know of.
const ColleagueNotices = ({ job }) => {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const notices = listNotices(job, useUser());
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? notices : notices.slice(0, SHOWN_AT_FIRST);
  const shipmentId = job.shipment.id;

  const buildAction = ({ label, route, params, edits }) => ({
    label,
    onPress: () =>
      edits
        ? saveOfferedEdits(workspace, shipmentId, edits)
        : navigation.navigate(route, { shipmentId, ...params }),
  });

  return (
    <>
      {shown.map(({ key, action, dismissible, at, ...look }) => (
        <Notice
          key={key}
          {...look}
          detail={formatDateTime(at)}
          action={action && buildAction(action)}
          secondAction={
            dismissible && {
              label: t('Got it'),
              onPress: () => dismissNotice(workspace, shipmentId, key),
            }
          }
        />
      ))}
      {shown.length < notices.length && (
        <LinkButton
          icon="chevron-down"
          label={t('Show all {count} notices', { count: notices.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
};

export default ColleagueNotices;
