// Every saved value is still on the screens, or the people concerned were told
// and can get it back. Nothing here reads the server's history.
import assert from 'node:assert/strict';
import { strFromU8, unzipSync } from 'fflate';
import { isOrderLocked } from '../../../src/domain/orders/statuses.js';
import { roomsOfJob } from '../../../src/domain/rooms/index.js';
import { makeClaimFile } from '../../../src/store/actions/claimFile.js';
import { loadSnapshots } from '../../../src/store/actions/snapshots.js';
import { judgeCustody } from './handOffDeeds.js';
import { readHistory, readNotices, readOtherNotes } from './screens.js';

// A record, and those that it hangs from.
const listChain = (job, type, id) => {
  if (type === 'shipments') {
    return [job.shipment];
  }
  const record = job.contents.get(type, id);
  assert.ok(record, `A saved record of ${type} is gone`);
  const owner = record.ownerId
    ? [`${record.ownerType}s`, record.ownerId]
    : [record.itemId ? 'items' : 'shipments', record.itemId];
  return [record, ...listChain(job, ...owner)];
};

// Whether it is hidden by a deletion, which must then have been made knowingly.
const isFairlyDeleted = ({ job, diary, notices }, chain, token, what) => {
  const deleted = chain.filter(record => record.deleted);
  const wasKnown = ({ id }) =>
    diary.deletions.get(id)?.some(onPhone => onPhone.includes(`"${token}"`));
  const isTold = ({ id }) =>
    !job.shipment.deleted &&
    notices.some(({ action }) => action?.edits?.some(edit => edit.id === id));
  assert.ok(
    deleted.length === 0 || deleted.some(one => wasKnown(one) || isTold(one)),
    `${what} was deleted by someone who had not seen it, and nobody was told`,
  );
  return deleted.length > 0;
};

const additionsStand = view => {
  for (const { shipmentId, type, id } of view.diary.additions) {
    if (shipmentId === view.job.shipment.id && type !== 'checks') {
      isFairlyDeleted(
        view,
        listChain(view.job, type, id),
        id,
        `One of the ${type}`,
      );
    }
  }
};

const valuesShow = view => {
  const { job, diary, notices } = view;
  const isTold = title => notices.some(one => title.test(one.title));
  for (const { shipmentId, type, id, name, value } of diary.values) {
    if (shipmentId !== job.shipment.id || diary.replaced.has(value)) {
      continue;
    }
    const what = `The ${name} "${value}" of ${type}`;
    const chain = listChain(job, type, id);
    const [record] = chain;
    if (isFairlyDeleted(view, chain, value, what) || record[name] === value) {
      continue;
    }
    const itemId = type === 'shipments' ? null : (record.itemId ?? id);
    const isInHistory = readHistory(job, itemId).includes(value);
    if (view.signedFindings.has(id)) {
      assert.ok(
        isInHistory && isTold(/signed damage/),
        `${what} lost to a signature, untold`,
      );
    } else if (name.startsWith('note')) {
      assert.ok(
        readOtherNotes(job, type, record).includes(value),
        `${what} is not beside the note that won`,
      );
    } else {
      assert.ok(isInHistory, `${what} is on no screen`);
      assert.ok(
        type !== 'shipments' ||
          !isOrderLocked(job.shipment) ||
          diary.editedPast.some(onPhone => onPhone.includes(`"${value}"`)) ||
          isTold(/signed details/),
        `${what} lost to a signature, untold`,
      );
    }
  }
};

const setsHoldAll = ({ job, rooms, assignments }) => {
  const { id: shipmentId, assignedUserIds } = job.shipment;
  const shown = roomsOfJob(job);
  for (const room of rooms.filter(one => one.shipmentId === shipmentId)) {
    const names = room.names.filter(name => shown.includes(name));
    assert.ok(names.length < 2, `A renamed room is two: ${names}`);
    assert.ok(names.length > 0 || room.wasRemoved, 'A room is lost');
  }
  const own = assignments.filter(one => one.shipmentId === shipmentId);
  for (const { id } of own) {
    const wasRemoved = own.some(one => one.id === id && !one.isOn);
    assert.ok(
      wasRemoved || assignedUserIds.includes(id),
      'An assignment is lost',
    );
  }
};

const collect = (value, isWanted) =>
  value && typeof value === 'object'
    ? [
        ...(isWanted(value) ? [value] : []),
        ...Object.values(value).flatMap(part => collect(part, isWanted)),
      ]
    : [];

const signaturesStand = async ({ job, workspace, signed, signedFindings }) => {
  if (signed.length === 0) {
    return;
  }
  assert.ok(
    signed.every(({ rejection }) => rejection) ||
      signed.some(
        ({ shipment }) => shipment.destAddress === job.shipment.destAddress,
      ),
    'The order says one destination, and the signed paperwork another',
  );
  for (const [id, notes] of signedFindings) {
    const { note, deleted } = job.contents.get('damages', id);
    assert.ok(!deleted && notes.includes(note), 'A signed finding changed');
  }
  const { path } = await makeClaimFile(workspace, job.shipment.id);
  const files = unzipSync(await workspace.folder.readBytes(path));
  const readMe = strFromU8(files['README.txt']);
  for (const { hash } of collect(signed, part => part.hash && part.takenAt)) {
    assert.ok(readMe.includes(hash), 'A signed photo left the claim file');
  }
};

// By damage id, the notes that were signed for. Two sittings may compete.
const listSignedFindings = signed => {
  const notes = new Map();
  for (const { findings } of collect(signed, part => part.findings?.[0]?.id)) {
    findings.forEach(({ id, note = '' }) =>
      notes.set(id, [...(notes.get(id) ?? []), note]),
    );
  }
  return notes;
};

export const judgePromise = async (world, { workspace }) => {
  for (const { id } of workspace.directory.everything('shipments')) {
    const job = await workspace.loadJob(id);
    const signed = Object.values(await loadSnapshots(workspace, job));
    const view = {
      ...world,
      workspace,
      job,
      signed,
      signedFindings: listSignedFindings(signed),
      notices: readNotices(job, workspace.user),
    };
    additionsStand(view);
    valuesShow(view);
    setsHoldAll(view);
    judgeCustody(job);
    await signaturesStand(view);
    view.notices.forEach(({ key }) => world.noticeKinds.add(key.split('/')[0]));
  }
};
