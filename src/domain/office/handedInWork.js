import * as v from 'valibot';
import { groupBy } from '../collections.js';
import { translateTitle } from '../documents/titles.js';
import { inLocale, t } from '../language/index.js';
import { describeChange } from '../merge/describeChange.js';
import { changeSchema } from '../merge/index.js';
import { splitIntoEdits } from '../records/edits.js';
import { isId } from '../records/fields.js';
import { recordKey, recordTypes } from '../records/types.js';

const MOST_LISTED = 200;

// A hand-in is stored unchecked, and one bad change must not hide the rest.
const describeAndApply = (job, change) => {
  try {
    const { title, details } = describeChange(job, change);
    for (const { type, id, fields } of splitIntoEdits(change)) {
      job.contents.put(type, { ...job.contents.get(type, id), ...fields, id });
    }
    return { title, details: details.map(String) };
  } catch {
    return { title: t('A change that cannot be read'), details: [] };
  }
};

// Gives each change the id of its shipment, or '' when it has none.
const placeChanges = (changes, stored) => {
  const placed = new Map();
  return groupBy(changes, ({ type, recordId, fields }) => {
    const key = recordKey(type, recordId);
    const named = type === 'shipments' ? recordId : fields?.shipmentId;
    const id = named ?? placed.get(key) ?? stored.get(key)?.shipmentId;
    placed.set(key, id);
    return typeof id === 'string' ? id : '';
  });
};

const describeShipment = (job, changes, pdfs) => {
  const described = changes.map(change => ({
    change,
    ...describeAndApply(job, change),
  }));
  const pick = ({ title, details }) => ({ title, details });
  const isSitting = ({ change }) => change.type === 'sittings';
  const others = described.filter(one => !isSitting(one));
  const order = {
    ...job.shipment,
    ...job.contents.get('shipments', job.shipment.id),
  };
  return {
    shipmentId: job.shipment.id,
    number: String(order.number ?? ''),
    customerName: String(order.customerName ?? ''),
    signed: [
      ...described.filter(isSitting).map(pick),
      ...pdfs.map(({ title }) => ({
        title: t('Original PDF'),
        details: [translateTitle(title)],
      })),
    ],
    changeCount: others.length,
    changes: others.slice(0, MOST_LISTED).map(pick),
  };
};

/**
 * A removed member's unsent work, for each shipment: what was `signed`, and the
 * first of the other `changes`, each as `{ title, details }`.
 */
export async function describeHandedInWork({
  changes,
  pdfIds,
  findRecords,
  loadJob,
  locale,
}) {
  const fetchByKey = async references =>
    new Map(
      (await findRecords(references)).map(({ type, record }) => [
        recordKey(type, record.id),
        record,
      ]),
    );
  const stored = await fetchByKey([
    ...changes
      .filter(
        change =>
          v.is(changeSchema, change) && recordTypes.includes(change.type),
      )
      .map(({ type, recordId }) => ({ type, id: recordId })),
    ...pdfIds.map(id => ({ type: 'documents', id })),
  ]);
  const byShipment = placeChanges(changes, stored);
  // A PDF whose signing is in the same hand-in is told of with that.
  const pdfs = groupBy(
    pdfIds.map(id => stored.get(recordKey('documents', id))).filter(Boolean),
    document => document.shipmentId,
  );
  const ids = [...new Set([...byShipment.keys(), ...pdfs.keys()])];
  const shipments = await fetchByKey(
    ids.filter(isId).map(id => ({ type: 'shipments', id })),
  );
  const described = [];
  for (const id of ids) {
    const job = await loadJob(
      shipments.get(recordKey('shipments', id)) ?? { id },
    );
    described.push(
      inLocale(locale, () =>
        describeShipment(job, byShipment.get(id) ?? [], pdfs.get(id) ?? []),
      ),
    );
  }
  return described;
}
