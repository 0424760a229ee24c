import { t } from '../../src/domain/language/index.js';
import { makeRecord, mergeEdit } from '../../src/domain/merge/index.js';
import { clearOutdatedCities } from '../../src/domain/orders/correctedCity.js';
import { isOrderLocked } from '../../src/domain/orders/statuses.js';
import { isPhoneNumber } from '../../src/domain/records/fields.js';
import { parseNewFields } from '../../src/domain/records/types.js';
import {
  compareRow,
  listNewValues,
  updateLastImported,
} from '../import/compareRow.js';
import { quoted } from '../import/readError.js';
import { findImportedRows } from '../storage/importedRows.js';
import { appendHistory } from '../storage/records.js';
import { sha256 } from './secrets.js';
import { officeEntry } from './shipments.js';

const CREW = 'assignedUserIds';

// The id follows from the number, so importing again after a restore gives
// the phones' unsent work its shipment back.
const importedId = number => sha256(number.toUpperCase()).slice(0, 20);

// Removed members come first, so that a present one with their address wins.
const fetchCrew = ({ db, orgId }) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'removed'])
    .where('orgId', '=', orgId)
    .orderBy('removed', 'desc')
    .execute();

// A file may repeat a shipment that an admin made with another id.
const fetchExisting = async ({ ledger, reader }, numbers) => {
  const found = (await reader.lookUp('shipments', numbers)).filter(
    ({ record }) => record.source === 'assigned',
  );
  found.forEach(ledger.remember);
  const idByNumber = new Map(
    found.map(({ record }) => [record.number, record.id]),
  );
  const ids = numbers.map(
    number => idByNumber.get(number) ?? importedId(number),
  );
  await ledger.load(ids.map(id => ({ type: 'shipments', id })));
  return ids;
};

const createCrewReader = crew => {
  const byEmail = new Map(crew.map(member => [member.email, member]));
  const names = new Map(crew.map(({ id, name }) => [id, name]));
  const listNames = ids => ids.map(id => names.get(id)).join(', ');
  return {
    findMembers(addresses) {
      const emails = [...new Set(addresses)];
      const members = emails.map(email => byEmail.get(email)).filter(Boolean);
      return {
        ids: members.filter(each => !each.removed).map(({ id }) => id),
        removed: members.filter(each => each.removed).map(({ name }) => name),
        unknown: emails.filter(email => !byEmail.has(email)),
      };
    },
    describeChange: change =>
      change.field === CREW
        ? {
            field: 'assignedTo',
            from: listNames(change.from),
            to: listNames(change.to),
          }
        : change,
  };
};

// A signed order's details stand. They are not remembered as imported either,
// so every import says that the file differs.
function planChange(shipment, lastImported, values, isRestoring) {
  if (shipment.deleted && !isRestoring) {
    return { outcome: 'deleted', changes: [] };
  }
  const wanted = compareRow(shipment, lastImported ?? {}, values);
  const isAllowed = field => !isOrderLocked(shipment) || field === CREW;
  const changes = wanted.filter(({ field }) => isAllowed(field));
  const kept = wanted.filter(({ field }) => !isAllowed(field));
  const taken = Object.entries(values).filter(([field]) => isAllowed(field));
  const fields = listNewValues(changes);
  const outcome = changes.length > 0 ? 'updated' : 'unchanged';
  return {
    outcome: shipment.deleted ? 'restored' : outcome,
    changes,
    kept,
    fields: {
      ...fields,
      ...clearOutdatedCities(shipment, fields),
      ...(shipment.deleted && { deleted: false }),
    },
    // The import had not seen a note that the crew wrote, so theirs still shows.
    startedWith: 'notes' in fields ? { notes: lastImported?.notes ?? '' } : {},
    remember: updateLastImported(lastImported, Object.fromEntries(taken)),
  };
}

// Only a phone number that would be saved is checked, so that what an earlier
// import let through does not block the file.
const listProblems = (number, phone, unknownCrew) => [
  ...(phone && !isPhoneNumber(phone)
    ? [t('Phone: {text} is not a phone number.', { text: quoted(phone) })]
    : []),
  ...unknownCrew.map(email =>
    t('Order {number}: {email} is not in the crew. Invite them first.', {
      number,
      email,
    }),
  ),
];

async function plan(source, rows, mayRestore) {
  const crew = createCrewReader(await fetchCrew(source));
  const numbers = rows.map(row => row.number ?? '');
  const ids = await fetchExisting(source, numbers);
  const lastImported = await findImportedRows(source, 'shipments', ids);

  return rows.map(({ line, number, assignedTo, ...order }, at) => {
    const id = ids[at];
    const members = crew.findMembers(assignedTo);
    const values = { ...order, ...(assignedTo && { [CREW]: members.ids }) };
    const shipment = source.ledger.get('shipments', id);
    const step = shipment
      ? planChange(shipment, lastImported.get(id), values, mayRestore(number))
      : {
          outcome: 'created',
          changes: [],
          fields: { ...values, number, source: 'assigned' },
          remember: values,
        };
    return {
      ...step,
      id,
      line,
      number,
      name: order.customerName,
      details: `${order.originAddress} → ${order.destAddress} · ${order.moveDate}`,
      changes: step.changes.map(crew.describeChange),
      // Old orders go on naming people who have left, which needs no remark.
      removedCrew: step.outcome === 'unchanged' ? [] : members.removed,
      problems: listProblems(number, step.fields?.phone, members.unknown),
    };
  });
}

async function save({ db, orgId, ledger, now, authorFor }, steps) {
  const author = authorFor();
  const history = steps.map(({ outcome, id, fields, startedWith }) => {
    const edit = { type: 'shipments', id, fields, startedWith };
    if (outcome === 'created') {
      edit.fields = parseNewFields('shipments', fields);
      makeRecord(ledger, edit, author);
    } else {
      mergeEdit(ledger, edit, author);
    }
    return officeEntry(id, edit.fields, author);
  });
  await appendHistory(db, orgId, history, now);
}

export const orderImporter = { plan, save };
