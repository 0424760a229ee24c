import { PillFooter, Sheet, useForm } from '../../components';
import {
  receiverForm,
  receiverValues,
} from '../../domain/custody/checkOff/receivers';
import { beginHandOff } from '../../store/actions/handOffs';
import { useWorkspace } from '../../store/workspace';
import ReceiverFields from './ReceiverFields';

const ReceiverSheet = ({ job, handOff, visible, onClose }) => {
  const workspace = useWorkspace();
  const form = useForm(receiverForm, receiverValues(handOff));
  const save = form.submit(async ({ event, ...to }) => {
    await beginHandOff(workspace, handOff.shipmentId, { event, to });
    onClose();
  });
  return (
    <Sheet
      visible={visible}
      title="Change the receiver"
      onClose={() => {
        form.reset(receiverValues(handOff));
        onClose();
      }}
      footer={<PillFooter primary={{ label: 'Save', onPress: save }} />}
    >
      <ReceiverFields job={job} form={form} />
    </Sheet>
  );
};

export default ReceiverSheet;
