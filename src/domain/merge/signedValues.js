import { pick } from '../collections.js';
import { damageShorthand } from '../damage/describe.js';
import { sameValue } from '../records/edits.js';
import { inSigningOrder } from '../records/signedDocuments.js';
import { listVersions } from '../records/versions.js';
import { settleFields } from './settleFields.js';

export const signedOrderFields = [
  'customerName',
  'reference',
  'originAddress',
  'destAddress',
  'moveDate',
];

export const findingFields = ['conditionCodes', 'locationCodes', 'note'];

const describeFinding = ({ codes = '', note = '', photos = [] }) => ({
  codes,
  note,
  photoIds: photos.map(({ id }) => id),
});

// What the merge needs of a snapshot. It is kept on the document's record as
// `signedFor`, so that later changes are judged without reading the file.
export const describeSignedFor = snapshot => {
  const { shipment, inventory, exceptions } = snapshot;
  const lines = [
    ...(inventory?.lines ?? []),
    ...(exceptions?.changes ?? []).map(({ line }) => line),
  ];
  const findings = [
    ...(exceptions?.damaged ?? []),
    ...(exceptions?.missing ?? []),
    ...(exceptions?.late ?? []),
  ].flatMap(entry => entry.findings ?? []);
  return {
    order: pick(shipment, signedOrderFields),
    itemIds: lines.map(line => line?.id).filter(Boolean),
    findings: findings.map(one => ({ id: one.id, ...describeFinding(one) })),
  };
};

// For a document of 0.2.0, which has no `signedFor`.
const recallValues = (record, names, signedAt) =>
  Object.fromEntries(
    names.map(name => {
      const versions = listVersions(record, name);
      const then = versions.filter(({ at, blind }) => at <= signedAt && !blind);
      return [name, (then.pop() ?? versions[0]).value ?? ''];
    }),
  );

// The versions are listed first, so that no value is lost under the signed one.
const fix = (ledger, type, record, signedAs, names) => {
  if (sameValue(record.signedAs, signedAs)) {
    return;
  }
  const { restored, ...unflagged } = record;
  const fixed = settleFields(
    type,
    { ...(type === 'shipments' ? record : unflagged), signedAs },
    [],
  );
  const stamps = ledger.readStamps(type, record.id);
  for (const name of names) {
    if (!sameValue(record[name], fixed[name])) {
      fixed.versions = {
        ...fixed.versions,
        [name]: listVersions(record, name, stamps),
      };
    }
  }
  ledger.put(type, fixed);
};

// The first signed details stand, whichever change reached the server first.
export const fixSignedOrder = async (ledger, shipmentId, written) => {
  const order = ledger.get('shipments', shipmentId);
  const isEdited = !order.signedAs && written.shipments.length > 0;
  if (!order.signed || !(isEdited || written.documents.length > 0)) {
    return;
  }
  const documents = inSigningOrder(
    await ledger.contents(shipmentId, 'documents'),
  );
  const first = documents.find(({ refusal }) => !refusal);
  if (first) {
    const signedAs =
      first.signedFor?.order ??
      recallValues(order, signedOrderFields, first.signedAt);
    fix(ledger, 'shipments', order, signedAs, signedOrderFields);
  }
};

const recallFinding = (ledger, damage) => {
  const handOff = ledger.get('handOffs', damage.handOffId);
  const isSigned =
    handOff?.state === 'signed' &&
    handOff.checks.some(({ damageIds }) => damageIds?.includes(damage.id));
  if (!isSigned) {
    return undefined;
  }
  const words = recallValues(damage, findingFields, handOff.completedAt);
  return {
    codes: damageShorthand(words),
    note: words.note,
    photoIds: damage.photoIds,
  };
};

// A signed finding keeps its words and photos. Later versions stay beside them.
export const fixSignedFindings = async (ledger, shipmentId, written) => {
  const ids = [
    ...written.damages.map(({ id }) => id),
    ...written.photos.map(({ ownerId }) => ownerId),
  ].filter(id => ledger.get('damages', id)?.handOffId);
  if (ids.length === 0 && written.documents.length === 0) {
    return;
  }
  const signed = new Map();
  const documents = await ledger.contents(shipmentId, 'documents');
  for (const { signedFor } of inSigningOrder(documents).reverse()) {
    signedFor?.findings.forEach(({ id, ...words }) => signed.set(id, words));
  }
  if (written.documents.length > 0) {
    signed.forEach((_, id) => ids.push(id));
  }
  await ledger.load(ids.map(id => ({ type: 'damages', id })));
  const findings = Array.from(new Set(ids), id =>
    ledger.get('damages', id),
  ).filter(damage => damage?.handOffId && damage.shipmentId === shipmentId);
  await ledger.load(
    findings.map(({ handOffId }) => ({ type: 'handOffs', id: handOffId })),
  );

  const photos = [];
  for (const damage of findings) {
    const signedAs =
      signed.get(damage.id) ?? damage.signedAs ?? recallFinding(ledger, damage);
    if (signedAs) {
      fix(ledger, 'damages', damage, signedAs, findingFields);
      signedAs.photoIds.forEach(id =>
        photos.push({ type: 'photos', id, ownerId: damage.id }),
      );
    }
  }
  await ledger.load(photos);
  for (const { id, ownerId } of photos) {
    const photo = ledger.get('photos', id);
    if (photo?.ownerId === ownerId) {
      fix(ledger, 'photos', photo, { hash: photo.hash }, []);
    }
  }
};
