import { timingSafeEqual } from 'node:crypto';
import {
  deriveLinkId,
  findCustomerPaperwork,
} from '../../src/domain/documents/customerCopy.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { isId } from '../../src/domain/records/fields.js';
import { createReader } from '../storage/records.js';
import { transact } from '../storage/transaction.js';
import { sha256 } from './secrets.js';
import { findSnapshot } from './storedFiles.js';

const isSameToken = (a, b) =>
  timingSafeEqual(Buffer.from(sha256(a)), Buffer.from(sha256(b)));

// All that a link may show. One that is wrong, revoked or not synced yet gets
// the same answer, so the answer tells a stranger nothing.
export const findCustomerCopy = async ({ db }, { orgId, token }) => {
  const reader = createReader(db, orgId);
  const link =
    isId(orgId) && (await reader.get('customerLinks', deriveLinkId(token)));
  if (!link || link.revoked || !isSameToken(link.token, token)) {
    throw ruleError('copy_unavailable');
  }
  const listRecords = async type =>
    (await reader.contents(link.shipmentId, type)).map(entry => entry.record);
  const paperwork = findCustomerPaperwork(
    await listRecords('documents'),
    await listRecords('signatures'),
  );
  if (!paperwork) {
    throw ruleError('copy_unavailable');
  }
  return {
    ...paperwork,
    link,
    carrier: await reader.get('organisations', orgId),
    shipment: await reader.get('shipments', link.shipmentId),
  };
};

// A record has its title in English. Only its snapshot has it in any language.
export const loadHeadings = async (backend, { documents, language }) => {
  const headings = new Map();
  for (const document of documents) {
    const text = language !== 'en' && (await findSnapshot(backend, document));
    const heading = text && JSON.parse(text).headings?.[document.position];
    headings.set(document.id, heading || document.title);
  }
  return headings;
};

export const noteOpened = async (backend, { orgId, id, openedAt }) => {
  if (!openedAt) {
    await transact(backend, orgId, async ({ ledger, now }) => {
      if (!(await ledger.fetch('customerLinks', id)).openedAt) {
        ledger.derive('customerLinks', id, {
          openedAt: new Date(now).toISOString(),
        });
      }
    });
  }
};
