import moment from 'moment';
import { counted } from '../plural.js';

// An import's result, as the command line and the admin’s screen both show it.

const addressParts = {
  Street: 'address or street',
  Unit: 'unit',
  City: 'city',
  State: 'state',
  Postcode: 'ZIP code',
  Country: 'country',
};

const nameAddressColumns = (end, label) =>
  Object.entries(addressParts).map(([part, name]) => [
    end + part,
    `${label} ${name}`,
  ]);

const addressColumns = Object.fromEntries([
  ...nameAddressColumns('origin', 'Origin'),
  ...nameAddressColumns('dest', 'Destination'),
]);

/** What a column of each kind of file can be read as. */
export const importColumns = {
  shipments: {
    number: 'Order number',
    customerName: 'Customer',
    firstName: 'First name',
    lastName: 'Last name',
    ...addressColumns,
    moveDate: 'Move date',
    notes: 'Notes',
    phone: 'Phone',
    customerEmail: 'Customer e-mail',
    reference: 'Reference',
    assignedTo: 'Crew',
  },
  loads: {
    loadNumber: 'Load number',
    loadId: 'Load id',
    driverEmail: 'Driver e-mail',
    ...addressColumns,
    pickupDate: 'Pickup date',
  },
};

export const importFieldLabels = {
  ...importColumns.shipments,
  ...importColumns.loads,
  originAddress: 'Origin',
  destAddress: 'Destination',
  origin: 'Origin',
  destination: 'Destination',
};

export const outcomeLabels = {
  created: 'New',
  updated: 'Changed',
  restored: 'Restored',
  unchanged: 'Signed, so left as it is',
  deleted: 'Deleted, so left out',
};

export const describeProblem = ({ line, message }) =>
  line ? `Line ${line}: ${message}` : message;

export function describeDates({ order, example }) {
  if (!example) {
    return null;
  }
  const date = moment(example.date).format('MMMM D, YYYY');
  const sample = `“${example.text}” is ${date}`;
  return (
    {
      mdy: `Dates are read with the month first: ${sample}.`,
      dmy: `Dates are read with the day first: ${sample}.`,
    }[order] ?? `Dates can be read only one way: ${sample}.`
  );
}

export function describeIgnoredColumns(columns) {
  const ignored = columns.filter(({ field }) => !field);
  return ignored.length > 0
    ? `${counted(ignored.length, 'column')} ignored: ${ignored.map(({ header }) => header).join(', ')}`
    : null;
}

const show = value => (value ? `“${value}”` : 'nothing');

const describeChange = ({ field, from, to, replacesEdit }) =>
  replacesEdit
    ? `${importFieldLabels[field]}: ${show(from)}, which was entered in the app, becomes ${show(to)}`
    : `${importFieldLabels[field]}: ${show(from)} becomes ${show(to)}`;

/** A sentence for each thing that a row changes, or cannot. */
export const describeRow = ({ changes, kept = [], removedCrew = [] }) => [
  ...changes.map(describeChange),
  ...kept.map(
    ({ field, from, to }) =>
      `${importFieldLabels[field]}: the file has ${show(to)}, but the signed ${show(from)} stands`,
  ),
  ...removedCrew.map(name => `${name} has left the crew, so is not assigned`),
];
