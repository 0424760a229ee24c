import { ruleError } from '../errors/index.js';

const inShipment = { shipmentId: 'shipments' };

// For each type, the fields that name a record which must already be here.
const parentFields = {
  tagRolls: inShipment,
  items: inShipment,
  tagVoids: inShipment,
  handOffs: inShipment,
  sittings: inShipment,
  dismissals: inShipment,
  customerReports: inShipment,
  customerLinks: inShipment,
  damages: { ...inShipment, itemId: 'items' },
  checks: { ...inShipment, handOffId: 'handOffs', itemId: 'items' },
  extras: { ...inShipment, handOffId: 'handOffs' },
};

const ownerTypes = new Map([
  ['damage', 'damages'],
  ['customerReport', 'customerReports'],
]);

const photoParents = ({ ownerType }) => ({
  ...inShipment,
  ownerId: ownerTypes.get(ownerType) ?? 'items',
});

const problemsByParent = {
  shipments: { absent: 'shipment_not_arrived' },
  items: { absent: 'item_not_arrived', foreign: 'item_of_other_shipment' },
  damages: {
    absent: 'damage_not_arrived',
    foreign: 'damage_of_other_shipment',
  },
  handOffs: {
    absent: 'hand_off_not_arrived',
    foreign: 'hand_off_of_other_shipment',
  },
  customerReports: {
    absent: 'report_not_arrived',
    foreign: 'report_of_other_shipment',
  },
};

export const listParents = (type, fields) => {
  const types = type === 'photos' ? photoParents(fields) : parentFields[type];
  const parents = [];
  for (const name in types) {
    if (fields[name]) {
      parents.push({ type: types[name], id: fields[name] });
    }
  }
  return parents;
};

export const checkParents = (ledger, type, fields) => {
  for (const parent of listParents(type, fields)) {
    const record = ledger.get(parent.type, parent.id);
    const { absent, foreign } = problemsByParent[parent.type];
    if (!record) {
      throw ruleError(absent);
    }
    if (foreign && record.shipmentId !== fields.shipmentId) {
      throw ruleError(foreign);
    }
  }
};
