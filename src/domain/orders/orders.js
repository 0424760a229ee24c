import * as v from 'valibot';
import { pick } from '../collections.js';
import { randomCode } from '../ids.js';
import { ruleError } from '../errors/index.js';
import { canDeleteOrder } from '../roles.js';
import { cityOf } from './addresses.js';
import { ENTER_PHONE, isPhoneNumber } from '../records/fields.js';
import { orderFields } from '../records/schemas/shipments.js';
import { isOrderLocked } from './statuses.js';

const NUMBER_PREFIXES = { local: 'L', training: 'T' };

export const orderFormSchema = v.object({
  ...orderFields,
  phone: v.pipe(
    orderFields.phone,
    v.check(phone => phone === '' || isPhoneNumber(phone), ENTER_PHONE),
  ),
  source: v.picklist(['assigned', 'local', 'training']),
});

// Forty random bits, so that numbers made on offline phones do not collide.
const newOrderNumber = source =>
  `${NUMBER_PREFIXES[source]}-${randomCode(4)}-${randomCode(4)}`.toUpperCase();

export const blankOrder = today => ({
  ...Object.fromEntries(Object.keys(orderFields).map(name => [name, ''])),
  source: 'local',
  moveDate: today,
});

export const pickOrder = shipment =>
  pick(
    { customerEmail: '', ...shipment },
    Object.keys(orderFormSchema.entries),
  );

// A city is stored only as a correction, so a new address gives a new city.
const withCorrectedCities = order => ({
  ...order,
  originCity:
    order.originCity === cityOf(order.originAddress) ? '' : order.originCity,
  destCity: order.destCity === cityOf(order.destAddress) ? '' : order.destCity,
});

const requireUnsigned = ({ shipment }) => {
  if (isOrderLocked(shipment)) {
    throw ruleError('order_signed');
  }
};

export const newOrderEdits = (id, order) => [
  {
    type: 'shipments',
    id,
    fields: {
      ...withCorrectedCities(order),
      number: newOrderNumber(order.source),
    },
  },
];

// Only what the user changed since the form opened, so that another phone's
// edits to other fields stand.
export const changedOrderEdits = (job, before, order) => {
  requireUnsigned(job);
  const after = withCorrectedCities(order);
  const fields = pick(
    after,
    Object.keys(orderFields).filter(name => after[name] !== before[name]),
  );
  return [
    { type: 'shipments', id: job.shipment.id, fields, startedWith: before },
  ];
};

const setDeleted = ({ shipment }, user, deleted) => {
  if (!canDeleteOrder(user, shipment)) {
    throw ruleError('only_admin_or_maker_deletes');
  }
  return [{ type: 'shipments', id: shipment.id, fields: { deleted } }];
};

export const deleteOrderEdits = (job, user) => {
  requireUnsigned(job);
  if (!job.downloaded) {
    throw ruleError('order_not_downloaded');
  }
  return setDeleted(job, user, true);
};

export const restoreOrderEdits = (job, user) => setDeleted(job, user, false);
