import { groupBy } from '../../src/domain/collections.js';
import { snapshotKey } from '../../src/domain/merge/index.js';
import {
  deriveServerKey,
  deriveServerSecret,
} from '../../src/domain/passing/issuing.js';
import { readCopy, signCopy } from '../../src/domain/passing/proofs.js';
import {
  listNamedRecords,
  restoreCopies,
} from '../../src/domain/passing/shipmentCopies.js';
import { createReader } from '../storage/records.js';
import { transact } from '../storage/transaction.js';
import { pull } from './sync.js';

// A page of a shipment's contents, with its header, under the server's signature.
export const signShipmentCopy = async (backend, user, shipmentId, query) => {
  const { since, rolls } = query;
  const reader = createReader(backend.db, user.orgId);
  // Read first, so that the header never counts contents that the page lacks.
  const shipment = await reader.get('shipments', shipmentId);
  const { head, lists } = await pull(backend, user, {
    since,
    shipment: shipmentId,
  });
  const records = { shipments: [shipment] };
  lists.forEach((texts, type) => {
    records[type] = texts.map(text => JSON.parse(text));
  });
  const named = await reader.find(listNamedRecords(shipment, records, rolls));
  groupBy(named, entry => entry.type).forEach((entries, type) => {
    records[type] = [
      ...(records[type] ?? []),
      ...entries.map(entry => entry.record),
    ];
  });
  const { epoch, cursor, more, serverTime: takenAt } = head;
  const statement = signCopy(
    deriveServerSecret(backend.passingSecret, user.orgId),
    { epoch, shipmentId, since, cursor, takenAt, records },
  );
  return { epoch, cursor, more, takenAt, statement };
};

// A copy from the present epoch has nothing to add.
export const takeBackCopy = async (backend, { orgId }, body) => {
  const serverKey = deriveServerKey(backend.passingSecret, orgId);
  const copies = body.statements
    .map(statement => readCopy(serverKey, statement))
    .filter(copy => copy.epoch !== backend.epoch);
  await transact(backend, orgId, async ({ ledger, reader, authorFor }) => {
    const texts = await restoreCopies(
      ledger,
      reader,
      { ...body, copies },
      authorFor(),
    );
    for (const [hash, text] of Object.entries(texts)) {
      await backend.media.write(orgId, snapshotKey(hash), text);
    }
  });
};
