import { useState } from 'react';
import {
  ConfirmDialog,
  DateField,
  Dropdown,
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
import { useDirectory, useWorkspace } from '../../store/workspace';
import { formatDate, todayIso } from '../../utils/dates';
import useLeaveGuard from '../useLeaveGuard';
import AddressFields from './AddressFields';

const TYPES = [
  { value: 'local', label: 'Local move' },
  { value: 'training', label: 'Training' },
];

const OrderFormScreen = ({ navigation, route }) => {
  const shipmentId = route.params?.shipmentId;
  const workspace = useWorkspace();
  const directory = useDirectory();
  const [before] = useState(() =>
    shipmentId
      ? orderOf(directory.get('shipments', shipmentId))
      : blankOrder(todayIso()),
  );
  const form = useForm(orderFormSchema, before);
  const guard = useLeaveGuard(form.dirty);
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
        <TextField
          label="Notes (optional)"
          multiline
          hint="For the crew. Notes are never printed."
          {...form.field('notes')}
        />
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

export default OrderFormScreen;
