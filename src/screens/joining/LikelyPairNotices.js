import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { isDismissed } from '../../domain/notices/dismissals';
import { isAdmin } from '../../domain/roles';
import { findPairsFor } from '../../store/actions/joinOrders';
import { dismissNotice } from '../../store/actions/notices';
import { useAsync } from '../../store/useAsync';
import { useUser, useWorkspace } from '../../store/workspace';

const nameKey = ({ local, office }) => `pair/${local.id}/${office.id}`;

const LikelyPairNotices = ({ job }) => {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const user = useUser();
  const { id, source, reference, customerName, moveDate } = job.shipment;
  // A save changes the header too, and should not start a search.
  const refreshOn = [
    reference,
    customerName,
    moveDate,
    job.directory.count('shipments'),
  ].join();
  const { data: pairs = [] } = useAsync(findPairsFor, [id], { refreshOn });

  return pairs
    .filter(pair => !isDismissed(job, nameKey(pair)))
    .map(({ local, office }) => (
      <Notice
        key={local.id}
        icon="call-merge"
        title={
          source === 'local'
            ? `The office may have this move as ${office.number}`
            : `A crew may have started this move as ${local.number}`
        }
        message={
          isAdmin(user)
            ? 'Join them to keep all its items and paperwork under one order.'
            : 'Work in either one. An admin can join them, and nothing is lost.'
        }
        action={
          isAdmin(user) && {
            label: 'Compare and join',
            onPress: () =>
              navigation.navigate('JoinOrders', {
                localId: local.id,
                officeId: office.id,
              }),
          }
        }
        secondAction={{
          label: 'Not the same',
          onPress: () =>
            dismissNotice(workspace, id, nameKey({ local, office })),
        }}
      />
    ));
};

export default LikelyPairNotices;
