import { derivedId } from '../../src/domain/ids.js';
import { listOwnerIds } from '../../src/domain/orders/ownership.js';
import { isFinished } from '../../src/domain/orders/statuses.js';
import { listItemCodes } from '../../src/domain/search/items.js';
import { compact } from '../../src/domain/words.js';

// The `[kind, value]` codes by which a record is found without reading its JSON.

const LONGEST_PLAIN_VALUE = 100;

const listCodesByType = {
  organisations: () => [['everyone', '']],
  crew: () => [['everyone', '']],
  shipments: shipment => [
    ['day', shipment.moveDate],
    ...(isFinished(shipment) ? [] : listOwnerIds(shipment)).map(id => [
      'user',
      id,
    ]),
    ...shipment.rollLots.map(lot => ['lot', compact(lot)]),
  ],
  tagRolls: ({ holderUserId }) =>
    holderUserId ? [['user', holderUserId]] : [],
  items: item => listItemCodes(item).map(code => ['item', code]),
};

export const searchableTypes = Object.keys(listCodesByType);

// PostgreSQL cannot index a long value.
export const nameCode = (orgId, [kind, value]) =>
  `${orgId}/${kind}/${value.length > LONGEST_PLAIN_VALUE ? derivedId(value) : value}`;

// Each entry is `{ orgId, key, type, record }`, and each row `[code, key]`.
export const listCodeRows = entries =>
  entries.flatMap(
    ({ orgId, key, type, record }) =>
      listCodesByType[type]?.(record).map(code => [
        nameCode(orgId, code),
        key,
      ]) ?? [],
  );
