import * as v from 'valibot';
import { english } from '../../src/domain/language/index.js';
import { limits } from '../../src/domain/limits.js';
import {
  optionalEmail,
  requiredText,
  text,
} from '../../src/domain/records/fields.js';
import {
  addressColumns,
  joinAddress,
  addressParts,
  combined,
  names,
} from './readHeaders.js';
import { email, unrounded } from './readRows.js';

const CUSTOMER = 'customer, shipper, client, transferee';
const EMPTY = english('This is empty');

const ofCustomer = parts => [...combined(CUSTOMER, parts), ...names(parts)];

// An optional field is in a row only when the file has its column.
export const shipmentLayout = {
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
    customerEmail: ofCustomer('email, email address, contact email'),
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
    number: [
      english('Order number'),
      unrounded(requiredText(EMPTY, limits.code)),
    ],
    customerName: [english('Customer'), requiredText(EMPTY, limits.name)],
    originAddress: [english('Origin'), requiredText(EMPTY, limits.address)],
    destAddress: [english('Destination'), requiredText(EMPTY, limits.address)],
    moveDate: [english('Move date'), requiredText(EMPTY)],
    notes: [english('Notes'), text(limits.note)],
    phone: [english('Phone'), unrounded(text(limits.code))],
    customerEmail: [english('Customer e-mail'), optionalEmail],
    reference: [english('Reference'), unrounded(text(limits.code))],
    assignedTo: [english('Assigned to'), v.array(email)],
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
    originAddress: joinAddress(cells, 'origin'),
    destAddress: joinAddress(cells, 'dest'),
    moveDate: cells.moveDate,
    notes: cells.notes,
    phone: cells.phone,
    customerEmail: cells.customerEmail,
    reference: cells.reference,
    assignedTo: cells.assignedTo?.split(/[\s,;|]+/).filter(Boolean),
  }),
};
