import { nameTwin } from '../domain/custody/twins.js';
import { laterStatus } from '../domain/orders/statuses.js';
import { withKnownNotes } from '../domain/orders/withheldNotes.js';
import { isFetchedUnasked } from '../domain/orders/keeping.js';
import { recordTypes, findShipmentId } from '../domain/records/types.js';
import { listAnswers } from './answers.js';
import { withMadeRecords } from './madeRecords.js';
import { summarised } from './summaries.js';

// A refused new record leaves the lists; its fields stay with the refusal.
// Signed documents stay whatever the server says.
const listRemovals = answers =>
  answers
    .filter(
      ({ result, entry }) =>
        result.absent && !result.unjudged && entry.change.type !== 'sittings',
    )
    .map(({ entry: { change, shipmentId } }) => ({
      type: change.type,
      id: change.recordId,
      shipmentId,
    }));

// Of two sittings of one hand-off, the server may have got the other first.
// Only its word counts: a sitting that is replayed here may be the twin there.
const listOutdatedTwins = (writes, { handOffs = [] }) =>
  writes
    .filter(
      ({ type, id, record }) =>
        type === 'handOffs' &&
        record.sittingId &&
        !record.twinOf &&
        handOffs.some(
          sent => sent.id === id && sent.sittingId === record.sittingId,
        ),
    )
    .map(({ type, id, record: { sittingId, shipmentId } }) => ({
      type,
      id: nameTwin(id, sittingId),
      shipmentId,
    }));

const findOwnerId = ({ type, record, shipmentId }) =>
  record ? findShipmentId(type, record) : shipmentId;

// Where unsent work remains, or was just refused, the server's header does not
// count what the phone shows, so the phone works it out.
const summariseLocalWork = async (parts, writes, answers) => {
  const { records, queue, holdings } = parts;
  const owners = new Set(writes.map(findOwnerId));
  for (const shipmentId of owners) {
    if (!shipmentId || queue.countFor(shipmentId) === 0) {
      continue;
    }
    const own = writes.filter(write => findOwnerId(write) === shipmentId);
    const header = own.find(write => write.type === 'shipments');
    const shipment = header
      ? header.record
      : records.directory.get('shipments', shipmentId);
    const settled = answers.filter(one => one.entry.shipmentId === shipmentId);
    if (
      !shipment ||
      (header && settled.length === queue.countFor(shipmentId))
    ) {
      continue;
    }
    const record = summarised(shipment, {
      contents: await records.loadContents(shipmentId),
      writes: own,
      isCurrent: holdings.isCurrent(shipment),
    });
    if (header) {
      header.record = record;
    } else {
      writes.push({ type: 'shipments', id: shipmentId, record });
    }
  }
};

// Stores a reply to a push or a pull: the server's records replace the phone's,
// and unsent edits are replayed over them.
export const receiveReply = async (parts, transaction, received) => {
  const { records, queue, holdings, media, clock, user } = parts;
  const reply = withMadeRecords(queue, received, user);
  const answers = listAnswers(queue, reply);
  const except = new Set(answers.map(({ result }) => result.id));

  const writes = [];
  for (const type of recordTypes) {
    for (const sent of reply[type] ?? []) {
      const whole =
        sent.notesWithheld && holdings.get(sent.id)
          ? withKnownNotes(sent, records.directory.get(type, sent.id))
          : sent;
      const record = queue.replay(type, whole, { user, except });
      if (!records.isHeld(type, record)) {
        writes.push({ type, id: record.id, record });
      }
    }
  }

  for (const write of writes) {
    if (write.type === 'shipments') {
      const { record } = write;
      // A restored server may be behind for a while; status never moves back.
      const known = records.directory.get('shipments', write.id)?.status;
      if (laterStatus(known, record.status) !== record.status) {
        write.record = { ...record, status: known };
      }
      if (isFetchedUnasked(record, user.id, reply.serverTime ?? clock.now())) {
        holdings.hold(transaction, record);
      }
    }
  }

  writes.push(...listOutdatedTwins(writes, reply));
  listRemovals(answers).forEach(removal => writes.push(removal));
  await summariseLocalWork(parts, writes, answers);

  // The reply holds all that the push changed, so it need not be pulled back.
  for (const { shipmentId, from, to } of reply.advanced ?? []) {
    const holding = holdings.get(shipmentId);
    if (holding?.complete && holding.cursor >= from) {
      holdings.set(transaction, shipmentId, { cursor: to });
    }
  }

  records.write(transaction, writes);
  media.noteOnServer(transaction, reply, user);
  queue.settle(transaction, answers);
  if (reply.serverTime) {
    clock.correct(transaction, reply.serverTime, {
      allSent: queue.count() === answers.length,
    });
  }
};
