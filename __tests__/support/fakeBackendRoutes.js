import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { findCarriedRecord } from '../../server/verify/carriedRecord.js';
import { catalog, catalogUpdatedAt } from '../../src/domain/catalog/index.js';
import { newId } from '../../src/domain/ids.js';
import { limits } from '../../src/domain/limits.js';
import { createCurrentTest } from '../../src/domain/orders/current.js';
import { withholdNotesFrom } from '../../src/domain/orders/withheldNotes.js';
import { findItems } from '../../src/domain/search/findItems.js';
import {
  attachPdf,
  attachPhoto,
  checkEpoch,
  checkHash,
  closeShipment,
  linkLoad,
  maySeeLoad,
  pdfKey,
  photoKey,
  pullSchema,
  pushSchema,
  typesIn,
} from '../../src/domain/merge/index.js';
import { ruleError } from '../../src/domain/errors/index.js';
import {
  deriveServerSecret,
  issueKeys,
} from '../../src/domain/passing/issuing.js';
import { signCopy } from '../../src/domain/passing/proofs.js';
import {
  copyRequestSchema,
  listNamedRecords,
} from '../../src/domain/passing/shipmentCopies.js';
import { parseOrThrow } from '../../src/domain/records/types.js';
import { sha256 } from './sha256.js';

const PASSING_SECRET = Buffer.alloc(32).toString('base64');

const required = (value, what) => {
  if (!value) {
    throw ruleError(`${what}_not_found`);
  }
  return value;
};

// A file part is a Blob, or React Native's `{ uri, name, type }`.
const readForm = async form => {
  const parts = form.getParts?.() ?? [];
  const valueOf = name => {
    const part = parts.find(({ fieldName }) => fieldName === name);
    return part ? (part.string ?? part) : form.get(name);
  };
  const file = valueOf('file');
  const bytes = file.uri
    ? readFileSync(fileURLToPath(file.uri))
    : Buffer.from(await file.arrayBuffer());
  checkHash(sha256(bytes), valueOf('hash'));
  return { id: valueOf('id'), hash: sha256(bytes), bytes };
};

// These need no token.
export const openRoutes = {
  'GET /health': () => ({ status: 'ok' }),

  'POST /auth/start': ({ body }) => ({
    url: `/auth/sign-in?${new URLSearchParams(body)}`,
  }),

  'POST /auth/token': ({ server, body }) => {
    const key = `${body.token} ${sha256(body.codeVerifier, 'base64url')}`;
    const user = server.redirects.get(key);
    if (!server.redirects.delete(key)) {
      throw ruleError('sign_in_expired');
    }
    const token = newId();
    server.sessions.set(token, user);
    return { token };
  },

  'POST /auth/signout': ({ server, token }) => {
    server.sessions.delete(token);
  },
};

// A removed user may still use these.
export const handInRoutes = {
  'POST /sync/hand-in': ({ store, user, body }) => {
    if (!user.removed) {
      throw ruleError('only_removed_user');
    }
    store.handedIn.push(...body.changes);
    return { kept: body.changes.length };
  },

  'POST /photos': async ({ store, body }) => {
    const { id, hash, bytes } = await readForm(body);
    return store.transact(async ledger => {
      const reply = await attachPhoto(ledger, { id, hash });
      store.files.set(reply.remoteKey, bytes);
      store.uploads.push({ photoId: id, hash });
      return reply;
    });
  },

  'POST /documents/:id/pdf': async ({ store, user, id, body }) => {
    const { hash, bytes } = await readForm(body);
    const carried = findCarriedRecord(bytes, bytes, id);
    const reply = user.removed
      ? { pdfKey: pdfKey(hash) }
      : await store.transact(ledger =>
          attachPdf(ledger, { id, hash, ...carried }, user),
        );
    store.files.set(reply.pdfKey, bytes);
    return reply;
  },
};

export const memberRoutes = {
  'GET /me': ({ server, store, user: { id, orgId, name, role, email } }) => ({
    user: { id, orgId, name, role, email },
    organisation: store.get('organisations', orgId),
    serverTime: server.now(),
  }),

  'GET /sync': ({ server, store, user, query: sent }) => {
    const query = parseOrThrow(pullSchema, sent);
    if (query.shipment) {
      required(store.get('shipments', query.shipment), 'shipment');
    }
    const rows = store.changedSince(query);
    const page = rows.slice(
      0,
      server.pageSize ?? query.limit ?? limits.recordsPerPull,
    );
    const lists = Object.fromEntries(typesIn(query).map(type => [type, []]));
    page.forEach(({ type, record }) =>
      lists[type].push(
        query.scope && type === 'shipments'
          ? withholdNotesFrom(user.id, record)
          : record,
      ),
    );
    return {
      epoch: server.epoch,
      serverTime: server.now(),
      cursor: page.at(-1)?.seq ?? query.since,
      more: rows.length > page.length,
      ...lists,
    };
  },

  'GET /sync/current': ({ server, store, user }) => ({
    epoch: server.epoch,
    serverTime: server.now(),
    organisations: store.list('organisations'),
    crew: store.list('crew'),
    shipments: store
      .list('shipments')
      .filter(createCurrentTest(user.id, server.now()))
      .map(shipment => withholdNotesFrom(user.id, shipment)),
  }),

  'GET /sync/shipments/:id': ({ server, store, id }) => ({
    epoch: server.epoch,
    serverTime: server.now(),
    shipments: [required(store.get('shipments', id), 'shipment')],
  }),

  'GET /items': async ({ store, query }) => ({
    found: await findItems(query.q, {
      get: store.get,
      listShipmentsByLot: () => store.list('shipments'),
      listItemsByCodes: () => store.list('items'),
      listItems: id =>
        store.list('items').filter(item => item.shipmentId === id),
    }),
  }),

  'POST /sync': async ({ server, store, user, body }) => {
    const { changes, epoch, omitMade } = parseOrThrow(pushSchema, body);
    checkEpoch(epoch, server.epoch);
    const reply = await store.push(user, changes, { omitMade });
    return { epoch: server.epoch, serverTime: server.now(), ...reply };
  },

  'POST /phones': ({ server, user, body }) =>
    issueKeys(PASSING_SECRET, user, { ...body, now: server.now() }),

  'GET /phones/last-syncs': () => ({ lastSyncs: {} }),

  // The whole of what is asked for, as one part.
  'GET /shipments/:id/copy': ({ server, store, user, id, query }) => {
    const { since, rolls } = parseOrThrow(copyRequestSchema, query);
    const shipment = required(store.get('shipments', id), 'shipment');
    const records = { shipments: [shipment] };
    const add = (type, record) => record && (records[type] ??= []).push(record);
    const rows = store.changedSince({ since, shipment: id });
    rows.forEach(({ type, record }) => add(type, record));
    listNamedRecords(shipment, records, rolls).forEach(named =>
      add(named.type, store.get(named.type, named.id)),
    );
    const cursor = rows.at(-1)?.seq ?? since;
    const head = { epoch: server.epoch, cursor, takenAt: server.now() };
    const secret = deriveServerSecret(PASSING_SECRET, user.orgId);
    const statement = signCopy(secret, {
      ...head,
      shipmentId: id,
      since,
      records,
    });
    return { ...head, more: false, statement };
  },

  'GET /catalog': ({ query }) => ({
    updatedAt: catalogUpdatedAt,
    items: catalogUpdatedAt > Number(query.since ?? 0) ? catalog : [],
  }),

  'GET /photos/:id': ({ store, id }) => {
    const photo = store.get('photos', id);
    const upload = store.uploads.find(
      ({ photoId, hash }) => photoId === id && (!photo || photo.hash === hash),
    );
    return store.files.get(photoKey(required(upload, 'photo').hash));
  },

  'GET /documents/:id/snapshot': ({ store, id }) =>
    store.snapshots[
      required(store.get('documents', id), 'document').contentHash
    ],

  // The fake makes no reprints.
  'GET /documents/:id/pdf': ({ store, id }) =>
    required(store.files.get(store.get('documents', id)?.pdfKey), 'PDF'),

  'GET /loads': ({ store, user }) => ({
    loads: store.loads.filter(load => maySeeLoad(user, load)),
  }),

  'POST /shipments/:id/link': ({ server, store, user, id, body: { loadId } }) =>
    store.transact(ledger =>
      linkLoad(
        ledger,
        {
          shipmentId: id,
          loadId,
          load: store.loads.find(load => load.loadId === loadId),
        },
        { updatedAt: new Date(server.now()).toISOString(), user },
      ),
    ),

  'POST /shipments/:id/close': ({ store, user, id }) =>
    store.transact(ledger => closeShipment(ledger, id, user)),
};
