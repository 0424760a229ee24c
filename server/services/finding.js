import { ruleError } from '../../src/domain/errors/index.js';
import {
  createCurrentTest,
  listCurrentDays,
} from '../../src/domain/orders/current.js';
import { withholdNotesFrom } from '../../src/domain/orders/withheldNotes.js';
import { directoryTypes } from '../../src/domain/records/types.js';
import { findItems } from '../../src/domain/search/findItems.js';
import { createReader } from '../storage/records.js';
import { findByCodes } from '../storage/searchCodes.js';

const stampReply = backend => ({
  epoch: backend.epoch,
  serverTime: backend.now(),
});

const listRecords = entries => entries.map(({ record }) => record);

// What a new phone shows while the rest of a large directory is on its way.
export const pullCurrent = async (backend, { id: userId, orgId }) => {
  const now = backend.now();
  const isCurrent = createCurrentTest(userId, now);
  const lists = Object.fromEntries(directoryTypes.map(type => [type, []]));
  const entries = await findByCodes(backend.db, orgId, [
    ['everyone', ''],
    ['user', userId],
    ...listCurrentDays(now).map(day => ['day', day]),
  ]);
  entries.forEach(({ type, record }) => lists[type].push(record));
  return {
    ...stampReply(backend),
    ...lists,
    shipments: lists.shipments
      .filter(isCurrent)
      .map(shipment => withholdNotesFrom(userId, shipment)),
  };
};

export const pullOrder = async (backend, { orgId }, id) => {
  const shipment = await createReader(backend.db, orgId).get('shipments', id);
  if (!shipment) {
    throw ruleError('shipment_not_found');
  }
  return { ...stampReply(backend), shipments: [shipment] };
};

export const searchItems = async ({ db }, { orgId }, query) => {
  const reader = createReader(db, orgId);
  const listBy = async (kind, values) =>
    listRecords(
      await findByCodes(
        db,
        orgId,
        values.map(value => [kind, value]),
      ),
    );
  const found = await findItems(query, {
    get: reader.get,
    listShipmentsByLot: lot => listBy('lot', [lot]),
    listItemsByCodes: codes => listBy('item', codes),
    listItems: async id => listRecords(await reader.contents(id, 'items')),
  });
  return { found };
};
