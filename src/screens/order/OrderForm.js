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
import { t } from '../../domain/language';
import {
  blankOrder,
  orderFormSchema,
  pickOrder,
} from '../../domain/orders/orders';
import { changeOrder, createOrder } from '../../store/actions/orders';
import { findDuplicateOrders } from '../../store/shipmentSearch';
import { useWorkspace } from '../../store/workspace';
import { formatDate, todayIso } from '../../utils/dates';
import useLeaveGuard from '../useLeaveGuard';
import AddressFields from './AddressFields';
import useOrderDraft from './useOrderDraft';

const listTypes = () => [
  { value: 'local', label: t('Local move') },
  { value: 'training', label: t('Training') },
];

// `shipment` is absent for a new order, and `draft` unless typing was cut short.
const OrderForm = ({ navigation, shipment, draft }) => {
  const shipmentId = shipment?.id;
  const workspace = useWorkspace();
  const [before] = useState(
    () =>
      draft?.before ??
      (shipment ? pickOrder(shipment) : blankOrder(todayIso())),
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
    const [twin] = findDuplicateOrders(workspace, order);
    return twin ? setDoubt({ order, twin }) : create(order);
  };

  return (
    <TrainingContext value={form.values.source === 'training'}>
      <Screen
        title={shipmentId ? t('Edit order') : t('New order')}
        onBack={navigation.goBack}
        footer={
          <PillFooter
            secondary={{ label: t('Cancel'), onPress: navigation.goBack }}
            primary={{ label: t('Save order'), onPress: form.submit(save) }}
          />
        }
      >
        {shipment?.deleted && (
          <Notice
            tone="error"
            message={t('This order was deleted on another phone.')}
          />
        )}
        {draft && form.dirty && (
          <Notice
            message={t('This is what you had typed and not saved.')}
            action={{ label: t('Start over'), onPress: () => form.reset() }}
          />
        )}
        {!shipmentId && (
          <Dropdown
            label={t('Type')}
            options={listTypes()}
            {...form.field('source')}
          />
        )}
        <TextField
          label={t('Customer name')}
          kind="name"
          {...form.field('customerName')}
        />
        <AddressFields
          form={form}
          label={t('Origin address')}
          cityLabel={t('Origin city')}
          address="originAddress"
          city="originCity"
        />
        <AddressFields
          form={form}
          label={t('Destination address')}
          cityLabel={t('Destination city')}
          address="destAddress"
          city="destCity"
        />
        <DateField label={t('Move date')} {...form.field('moveDate')} />
        <TextField
          label={t('Phone (optional)')}
          kind="number"
          {...form.field('phone')}
        />
        <TextField
          label={t('E-mail (optional)')}
          kind="plain"
          hint={t('For sending the customer a link to the signed paperwork.')}
          {...form.field('customerEmail')}
        />
        <TextField
          label={t('Reference (optional)')}
          kind="code"
          placeholder={t('Such as a bill of lading number')}
          {...form.field('reference')}
        />
        {lacksNotes ? (
          <Notice
            message={t('This order’s notes have not reached this phone yet.')}
          />
        ) : (
          <TextField
            label={t('Notes (optional)')}
            multiline
            hint={t('For the crew. Notes are never printed.')}
            {...form.field('notes')}
          />
        )}
        <ConfirmDialog
          visible={doubt !== null}
          title={t('This may be a duplicate')}
          message={
            doubt &&
            t(
              '{number} is already an order for {customerName} on {date}, from {originAddress}.',
              {
                number: doubt.twin.number,
                customerName: doubt.twin.customerName,
                date: formatDate(doubt.twin.moveDate),
                originAddress: doubt.twin.originAddress,
              },
            )
          }
          cancelLabel={t('Go back')}
          confirmLabel={t('Save anyway')}
          onConfirm={() => create(doubt.order)}
          onClose={() => setDoubt(null)}
        />
        {guard.dialog}
      </Screen>
    </TrainingContext>
  );
};

export default OrderForm;
