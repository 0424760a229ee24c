import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { t } from '../../domain/language';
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
            ? t('The office may have this move as {number}', {
                number: office.number,
              })
            : t('A crew may have started this move as {number}', {
                number: local.number,
              })
        }
        message={
          isAdmin(user)
            ? t(
                'Join them to keep all its items and paperwork under one order.',
              )
            : t(
                'Work in either one. An admin can join them, and nothing is lost.',
              )
        }
        action={
          isAdmin(user) && {
            label: t('Compare and join'),
            onPress: () =>
              navigation.navigate('JoinOrders', {
                localId: local.id,
                officeId: office.id,
              }),
          }
        }
        secondAction={{
          label: t('Not the same'),
          onPress: () =>
            dismissNotice(workspace, id, nameKey({ local, office })),
        }}
      />
    ));
};

export default LikelyPairNotices;
