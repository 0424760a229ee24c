import * as v from 'valibot';
import { limits } from '../../src/domain/limits.js';
import { requiredText, text } from '../../src/domain/records/fields.js';
import {
  addressColumns,
  addressOf,
  addressParts,
  combined,
  names,
} from './readHeaders.js';
import { email, readRows, unrounded } from './readRows.js';

const CUSTOMER = 'customer, shipper, client, transferee';
const EMPTY = 'This is empty';

const ofCustomer = parts => [...combined(CUSTOMER, parts), ...names(parts)];

const layout = {
  columns: {
    number: [
      ...combined('shipment, order', 'number'),
      'number',
      ...combined(
        'job, move, registration, reg, work order, booking, shipment order',
        'number',
      ),
      ...combined('shipment, order, job', 'id'),
      ...names('shipment, order, job'),
    ],
    customerName: [
      ...combined(CUSTOMER, 'name, full name'),
      ...names(`${CUSTOMER}, name, full name`),
    ],
    firstName: ofCustomer('first name, given name, first'),
    lastName: ofCustomer('last name, surname, family name, last'),
    ...addressColumns,
    moveDate: [
      ...combined(
        'move, moving, load, loading, pickup, ship, service, scheduled, job',
        'date, day',
      ),
      ...names('date of move, date'),
    ],
    notes: names(
      'notes, note, comments, comment, remarks, special instructions, instructions, memo',
    ),
    phone: ofCustomer(
      'phone, phone number, telephone, tel, mobile, cell, cell phone, mobile phone, contact phone, contact number',
    ),
    reference: [
      ...names('reference, bill of lading, bol, bl, gbl'),
      ...combined('reference, bill of lading, bol, bl, gbl, po', 'number'),
    ],
    assignedTo: [
      ...combined('assigned to, crew, driver, packer', 'email, emails'),
      ...names('assigned to, assigned, assignee, assignees, assigned crew'),
    ],
  },
  required: [
    { header: 'Order #', anyOf: ['number'] },
    { header: 'Customer', anyOf: ['customerName', 'lastName'] },
    { header: 'Origin', anyOf: addressParts('origin') },
    { header: 'Destination', anyOf: addressParts('dest') },
    { header: 'Move Date', anyOf: ['moveDate'] },
  ],
  fields: {
    number: ['Order number', unrounded(requiredText(EMPTY, limits.code))],
    customerName: ['Customer', requiredText(EMPTY, limits.name)],
    originAddress: ['Origin', requiredText(EMPTY, limits.address)],
    destAddress: ['Destination', requiredText(EMPTY, limits.address)],
    moveDate: ['Move date', requiredText(EMPTY)],
    notes: ['Notes', text(limits.note)],
    phone: ['Phone', unrounded(text(limits.code))],
    reference: ['Reference', unrounded(text(limits.code))],
    assignedTo: ['Assigned to', v.array(email)],
  },
  keyField: 'number',
  dateField: 'moveDate',
  toRow: ({ customerName, firstName, lastName, ...cells }) => ({
    number: cells.number,
    customerName:
      firstName === undefined &&
      lastName &&
      customerName &&
      !customerName.includes(lastName)
        ? `${customerName} ${lastName}`
        : customerName || [firstName, lastName].filter(Boolean).join(' '),
    originAddress: addressOf(cells, 'origin'),
    destAddress: addressOf(cells, 'dest'),
    moveDate: cells.moveDate,
    notes: cells.notes ?? '',
    phone: cells.phone,
    reference: cells.reference,
    assignedTo: cells.assignedTo?.split(/[\s,;|]+/).filter(Boolean),
  }),
};

/**
 * Shipments from a CSV or TSV file. `phone`, `reference` and `assignedTo` (an
 * array of e-mail addresses) are present only when the file has their column.
 */
export const readShipmentFile = (buffer, { dateOrder } = {}) =>
  readRows(buffer, layout, dateOrder);
