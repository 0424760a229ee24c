import { PillFooter, Sheet, useForm } from '../../components';
import {
  buildReceiverValues,
  buildStartRequest,
  startForm,
} from '../../domain/custody/checkOff/startForm';
import { buildPartyKey } from '../../domain/custody/lots';
import { describeGiver, describeReceiver } from '../../domain/custody/parties';
import { t } from '../../domain/language';
import { changeReceiver } from '../../store/actions/handOffs';
import { useWorkspace } from '../../store/workspace';
import ReceiverFields from './ReceiverFields';

const ReceiverSheet = ({ job, handOff, onClose }) => {
  const workspace = useWorkspace();
  const form = useForm(startForm, {
    event: handOff.event,
    from: buildPartyKey(describeGiver(job, handOff)),
    ...buildReceiverValues(describeReceiver(handOff), handOff.storage),
  });
  const save = form.submit(async values => {
    const { to } = buildStartRequest(values);
    await changeReceiver(workspace, handOff, { to });
    onClose();
  });
  return (
    <Sheet
      visible
      title={t('Change the receiver')}
      onClose={onClose}
      footer={<PillFooter primary={{ label: t('Save'), onPress: save }} />}
    >
      <ReceiverFields job={job} form={form} />
    </Sheet>
  );
};

export default ReceiverSheet;
