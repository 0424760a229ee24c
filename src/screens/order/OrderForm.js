import { useState } from 'react';
import {
  ConfirmDialog,
  DateField,
  Dropdown,
  Notice,
  PillFooter,
  Screen,
  TextField,
  useForm,
  TrainingContext,
} from '../../components';
import {
  blankOrder,
  orderFormSchema,
  orderOf,
} from '../../domain/orders/orders';
import { changeOrder, createOrder } from '../../store/actions/orders';
import { duplicatesOf } from '../../store/shipmentSearch';
import { useWorkspace } from '../../store/workspace';
import { formatDate, todayIso } from '../../utils/dates';
import useLeaveGuard from '../useLeaveGuard';
import AddressFields from './AddressFields';
import useOrderDraft from './useOrderDraft';

const TYPES = [
  { value: 'local', label: 'Local move' },
  { value: 'training', label: 'Training' },
];

// `shipment` is absent for a new order, and `draft` unless typing was cut short.
const OrderForm = ({ navigation, shipment, draft }) => {
  const shipmentId = shipment?.id;
  const workspace = useWorkspace();
  const [before] = useState(
    () =>
      draft?.before ?? (shipment ? orderOf(shipment) : blankOrder(todayIso())),
  );
  // Notes that arrive once the form is open are not in it.
  const [lacksNotes] = useState(Boolean(shipment?.notesWithheld));
  const form = useForm(orderFormSchema, before, draft?.values);
  const forgetDraft = useOrderDraft(shipmentId, before, form);
  const guard = useLeaveGuard(form.dirty, forgetDraft);
  const [doubt, setDoubt] = useState(null);

  const create = async order => {
    const id = await createOrder(workspace, order);
    guard.leave(() => navigation.replace('Shipment', { shipmentId: id }));
  };

  const save = async order => {
    if (shipmentId) {
      await changeOrder(workspace, shipmentId, before, order);
      return guard.leave(navigation.goBack);
    }
    const [twin] = duplicatesOf(workspace, order);
    return twin ? setDoubt({ order, twin }) : create(order);
  };

  return (
    <TrainingContext value={form.values.source === 'training'}>
      <Screen
        title={shipmentId ? 'Edit order' : 'New order'}
        onBack={navigation.goBack}
        footer={
          <PillFooter
            secondary={{ label: 'Cancel', onPress: navigation.goBack }}
            primary={{ label: 'Save order', onPress: form.submit(save) }}
          />
        }
      >
        {shipment?.deleted && (
          <Notice
            tone="error"
            message="This order was deleted on another phone."
          />
        )}
        {draft && form.dirty && (
          <Notice
            message="This is what you had typed and not saved."
            action={{ label: 'Start over', onPress: () => form.reset() }}
          />
        )}
        {!shipmentId && (
          <Dropdown label="Type" options={TYPES} {...form.field('source')} />
        )}
        <TextField
          label="Customer name"
          kind="name"
          {...form.field('customerName')}
        />
        <AddressFields
          form={form}
          label="Origin"
          address="originAddress"
          city="originCity"
        />
        <AddressFields
          form={form}
          label="Destination"
          address="destAddress"
          city="destCity"
        />
        <DateField label="Move date" {...form.field('moveDate')} />
        <TextField
          label="Phone (optional)"
          kind="number"
          {...form.field('phone')}
        />
        <TextField
          label="E-mail (optional)"
          kind="plain"
          hint="For sending the customer a link to the signed paperwork."
          {...form.field('customerEmail')}
        />
        <TextField
          label="Reference (optional)"
          kind="code"
          placeholder="Such as a bill of lading number"
          {...form.field('reference')}
        />
        {lacksNotes ? (
          <Notice message="This order’s notes have not reached this phone yet." />
        ) : (
          <TextField
            label="Notes (optional)"
            multiline
            hint="For the crew. Notes are never printed."
            {...form.field('notes')}
          />
        )}
        <ConfirmDialog
          visible={doubt !== null}
          title="This may be a duplicate"
          message={
            doubt &&
            `${doubt.twin.number} is already an order for ${doubt.twin.customerName} on ${formatDate(doubt.twin.moveDate)}, from ${doubt.twin.originAddress}.`
          }
          cancelLabel="Go back"
          confirmLabel="Save anyway"
          onConfirm={() => create(doubt.order)}
          onClose={() => setDoubt(null)}
        />
        {guard.dialog}
      </Screen>
    </TrainingContext>
  );
};

export default OrderForm;
