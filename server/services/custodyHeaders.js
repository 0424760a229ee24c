import { summarise } from '../../src/domain/custody/index.js';
import { splitIntoGroups } from '../../src/domain/collections.js';
import { nameFeed } from '../storage/records.js';
import { transact } from '../storage/transaction.js';

const SHIPMENTS_A_TRANSACTION = 100;

const resummarise = async (ledger, id) => {
  const shipment = await ledger.fetch('shipments', id);
  const facts = {
    itemCount: shipment.itemCount,
    documents: await ledger.contents(id, 'documents'),
    handOffs: await ledger.contents(id, 'handOffs'),
  };
  ledger.derive('shipments', id, summarise(shipment, facts));
};

// Version 0.2.0 did not count missing or damaged items on a shipment's header,
// which is all that the lists read. Phones get the counts with their next pull.
export const completeCustodyHeaders = async backend => {
  const { db } = backend;
  const organisations = await db
    .selectFrom('organisations')
    .select('id')
    .execute();
  for (const { id: orgId } of organisations) {
    const rows = await db
      .selectFrom('records')
      .select('data')
      .where('feed', '=', nameFeed(orgId))
      .where('type', '=', 'shipments')
      .where('data', 'like', '%"custodianName":"%')
      .where('data', 'not like', '%"missingCount":%')
      .execute();
    for (const some of splitIntoGroups(SHIPMENTS_A_TRANSACTION, rows)) {
      await transact(backend, orgId, async ({ ledger }) => {
        for (const { data } of some) {
          await resummarise(ledger, JSON.parse(data).id);
        }
      });
    }
  }
};
