import * as v from 'valibot';
import { english } from '../../src/domain/language/index.js';
import { limits } from '../../src/domain/limits.js';
import { requiredText, text } from '../../src/domain/records/fields.js';
import { loadId } from '../services/schemas.js';
import { addressColumns, joinAddress, combined, names } from './readHeaders.js';
import { email, unrounded } from './readRows.js';

const optionalLine = v.lazy(id => (id ? loadId : v.string()));

// Empty optional cells are left out of a row.
export const loadLayout = {
  columns: {
    loadNumber: [
      ...combined('load, trip', 'number'),
      ...names('load, trip, number'),
    ],
    loadId: names('load id, trip id, id'),
    driverEmail: [
      ...combined('driver, drivers, van operator', 'email, email address'),
      ...names('email, email address, assigned to, driver'),
    ],
    ...addressColumns,
    pickupDate: [
      ...combined('pickup, load, loading, ship, move, start', 'date'),
      'date',
    ],
  },
  required: [{ header: 'Load #', anyOf: ['loadNumber', 'loadId'] }],
  fields: {
    loadId: [english('Load id'), unrounded(optionalLine)],
    loadNumber: [
      english('Load number'),
      unrounded(requiredText(english('This is empty'), limits.code)),
    ],
    driverEmail: [english('Driver e-mail'), email],
    origin: [english('Origin'), text(limits.address)],
    destination: [english('Destination'), text(limits.address)],
    pickupDate: [english('Pickup date'), text()],
  },
  keyField: 'loadId',
  dateField: 'pickupDate',
  toRow: cells => ({
    loadId: cells.loadId || cells.loadNumber || '',
    loadNumber: cells.loadNumber ?? cells.loadId,
    driverEmail: cells.driverEmail || undefined,
    origin: joinAddress(cells, 'origin') || undefined,
    destination: joinAddress(cells, 'dest') || undefined,
    pickupDate: cells.pickupDate || undefined,
  }),
};
