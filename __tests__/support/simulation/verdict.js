// What must hold once every phone has synced.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { timeouts } from '../../../src/config/index.js';
import { pdfPath, photoPath, snapshotPath } from '../../../src/db/paths.js';
import { openPdf } from '../../../src/store/actions/pdfs.js';
import { findPhotoUri } from '../../../src/store/actions/photoFiles.js';
import { listBlankFields } from '../../../src/domain/records/newRecord.js';
import {
  contentTypes,
  directoryTypes,
} from '../../../src/domain/records/types.js';
import { sha256 } from '../sha256.js';
import { judgePassing } from './passingDeeds.js';
import { judgePromise } from './promise.js';

const byId = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

const allCopiesAgree = async ({ workspace }, onServer) => {
  for (const type of directoryTypes) {
    assert.deepEqual(
      byId(workspace.directory.everything(type)),
      byId(onServer[type]),
      `The phone's ${type} differ from the server's`,
    );
  }
  for (const { id } of onServer.shipments) {
    const { contents } = await workspace.loadJob(id);
    for (const type of contentTypes) {
      assert.deepEqual(
        byId(contents.everything(type)),
        byId(onServer[type].filter(record => record.shipmentId === id)),
        `The phone's ${type} differ from the server's`,
      );
    }
  }
};

// A roll's counter is a hint, of which a phone need send only its last value.
const withLastCounters = saved => {
  const last = new Map(
    saved.filter(edit => 'nextNo' in edit.fields).map(edit => [edit.id, edit]),
  );
  return saved.map(edit => {
    const fields = { ...edit.fields };
    if (last.get(edit.id) !== edit) {
      delete fields.nextNo;
    }
    return { ...edit, fields };
  });
};

// A new item is sent without its blanks. The history fills them in, unless a
// restored server has had the item from a copy first.
const readWholeFields = ({ type, fields }) =>
  type === 'items' && fields.shipmentId
    ? { ...listBlankFields(type), ...fields }
    : fields;

const everySaveArrived = async ({ workspace, state }, onServer, history) => {
  const { queue, media } = workspace.replica;
  assert.equal(queue.count(), 0, 'A change is still unsent');
  assert.deepEqual(await media.unsentCounts(), [], 'A file is still unsent');

  const refused = await queue.rejected();
  for (const { rejection } of refused) {
    assert.equal(rejection.code, 'signed', rejection.message);
  }
  const kept = [...history, ...refused.map(({ change }) => change)];

  for (const { type, id, fields } of withLastCounters(state.saved)) {
    if (type === 'sittings') {
      for (const document of fields.documents) {
        const found = onServer.documents.find(one => one.id === document.id);
        assert.equal(found?.sealHash, document.sealHash, 'A signature is lost');
      }
      continue;
    }
    const versions = [
      onServer[type].find(record => record.id === id) ?? {},
      ...kept.filter(one => one.recordId === id).map(readWholeFields),
    ];
    for (const [name, value] of Object.entries(fields)) {
      assert.ok(
        versions.some(version => isDeepStrictEqual(version[name], value)),
        `A saved ${name} of ${type} is lost`,
      );
    }
  }
};

// A phone has each file, or gets it when someone opens it.
const filesAreWhole = async ({ workspace }, onServer, pdfHashes) => {
  const { api, folder } = workspace;
  const same = async (path, download, hash) => {
    assert.ok(await folder.exists(path), `A phone lacks ${path}`);
    assert.equal(await folder.hash(path), hash, `${path} differs on a phone`);
    const bytes = await download().catch(error =>
      assert.fail(`The server lacks ${path}: ${error.message}`),
    );
    assert.equal(sha256(bytes), hash, `${path} differs on the server`);
  };
  for (const { id, hash } of onServer.photos) {
    await findPhotoUri(workspace, id, 'full');
    await same(photoPath(id), () => api.downloadPhoto(id), hash);
  }
  for (const document of onServer.documents) {
    const { id, contentHash, pdfHash } = document;
    await openPdf(workspace, document, undefined, timeouts.request);
    await same(
      snapshotPath(contentHash),
      () => api.downloadSnapshot(id),
      contentHash,
    );
    await same(
      pdfPath(id),
      () => api.downloadPdf(id),
      pdfHashes.get(id) ?? pdfHash,
    );
  }
};

// Whatever the clocks said, no value beats an edit whose author had seen it.
const laterEditsWon = (onServer, { replaced }) => {
  for (const item of onServer.items) {
    for (const field of ['name', 'notes']) {
      assert.ok(
        item[field] === '' || !replaced.has(item[field]),
        `An item's ${field} went back to a value that was edited away`,
      );
    }
  }
};

export const judge = async world => {
  const { phones, server, carrier, pdfHashes, diary } = world;
  const onServer = await phones[0].workspace.api.pull({ since: 0 });
  const rows = await server.backend.db
    .selectFrom('history')
    .selectAll()
    .where('orgId', '=', carrier.organisation.id)
    .execute();
  const history = rows.map(row => ({ ...row, fields: JSON.parse(row.fields) }));

  for (const phone of phones) {
    await everySaveArrived(phone, onServer, history);
    await allCopiesAgree(phone, onServer);
    await filesAreWhole(phone, onServer, pdfHashes);
  }
  judgePassing(world, onServer);
  // The copies agree, so one phone's screens speak for all.
  await judgePromise(world, phones[0]);
  laterEditsWon(onServer, diary);
  return onServer;
};
