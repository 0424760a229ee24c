import { useState } from 'react';
import {
  AppText,
  Card,
  ConfirmDialog,
  LabelValue,
  LinkButton,
  Row,
  StatusChip,
} from '../../components';
import { checklistOf, handOffName, partyName } from '../../domain/custody';
import { giverOf, receiverOf } from '../../domain/custody/parties';
import { abandonHandOff } from '../../store/actions/handOffs';
import { useWorkspace } from '../../store/workspace';
import CheckProgress from './CheckProgress';
import HandOffFrame from './HandOffFrame';
import ReceiverSheet from './ReceiverSheet';

const OpenHandOff = ({ job, handOff, onResume }) => {
  const workspace = useWorkspace();
  const [shown, setShown] = useState(null);
  const close = () => setShown(null);
  const { lines, ...summary } = checklistOf(job, handOff);

  return (
    <HandOffFrame
      job={job}
      pills={{
        secondary: {
          label: 'Cancel hand-off',
          onPress: () => setShown('cancel'),
        },
        primary: { label: 'Resume', onPress: onResume },
      }}
    >
      <Card>
        <Row spread>
          <AppText role="heading" aria-level={2} variant="title">
            {handOffName(handOff)}
          </AppText>
          <StatusChip label="Not signed yet" tone="warning" />
        </Row>
        <Row top>
          <LabelValue label="From" value={partyName(giverOf(job, handOff))} />
          <LabelValue label="To" value={partyName(receiverOf(handOff))} />
        </Row>
        <CheckProgress
          handOff={handOff}
          summary={{ ...summary, listing: lines }}
        />
        {!handOff.followUp && (
          <LinkButton
            label="Change the receiver"
            icon="account-edit-outline"
            onPress={() => setShown('receiver')}
          />
        )}
      </Card>
      <ReceiverSheet
        job={job}
        handOff={handOff}
        visible={shown === 'receiver'}
        onClose={close}
      />
      <ConfirmDialog
        visible={shown === 'cancel'}
        danger
        title="Cancel this hand-off?"
        message="Custody stays as it is, and a new hand-off starts with nothing checked. Damage that was noted stays in each piece’s history."
        cancelLabel="Keep it"
        confirmLabel="Cancel it"
        onConfirm={() => abandonHandOff(workspace, handOff)}
        onClose={close}
      />
    </HandOffFrame>
  );
};

export default OpenHandOff;
