import { findSignedHandOff } from '../domain/custody/twins.js';
import { applyChange } from '../domain/merge/applyChange.js';
import { applyEdit, splitIntoEdits } from '../domain/records/edits.js';
import { recordKey, recordTypes } from '../domain/records/types.js';
import * as changeRows from './changeRows.js';
import { isEnquiry } from './dismissRejected.js';

const parseEntryRow = row => ({
  change: JSON.parse(row.data),
  shipmentId: row.shipment_id,
  size: row.data.length,
});

// Every new item moves its roll's counter on. The counter is only a hint, so
// of several unsent moves the last is enough.
const isCounterMove = ({ type, fields, authorId }) =>
  !authorId && type === 'tagRolls' && Object.keys(fields).join() === 'nextNo';

// A colleague's change that this phone's merge turned down changes no record.
const listShownEdits = change => (change.unshown ? [] : splitIntoEdits(change));

// A change that a colleague's phone passed to this one names its author.
export const findAuthor = ({ authorId }, user) =>
  authorId ? { id: authorId, orgId: user.orgId } : user;

// The queue of this user's changes, and of those passed to them. A change is unsent, accepted, refused or,
// once the user has seen why it was refused, dismissed.
export const openQueue = async database => {
  const unsent = new Map();
  // For each type, record and change, the edit that the change makes.
  const editsByType = new Map(recordTypes.map(type => [type, new Map()]));
  const countByShipment = new Map();
  const absent = new Map();
  let rejectedCount = 0;

  const count = (shipmentId, step) =>
    countByShipment.set(
      shipmentId,
      (countByShipment.get(shipmentId) ?? 0) + step,
    );

  const editsTo = (type, id) => editsByType.get(type).get(id);

  const remember = entry => {
    const { change } = entry;
    unsent.set(change.id, entry);
    count(entry.shipmentId, 1);
    for (const edit of listShownEdits(change)) {
      const edits = editsTo(edit.type, edit.id) ?? new Map();
      editsByType.get(edit.type).set(edit.id, edits.set(change, edit));
    }
  };

  const forget = ({ change, shipmentId }) => {
    unsent.delete(change.id);
    count(shipmentId, -1);
    for (const edit of listShownEdits(change)) {
      const edits = editsTo(edit.type, edit.id);
      if (edits.size === 1) {
        editsByType.get(edit.type).delete(edit.id);
      } else {
        edits.delete(change);
      }
    }
  };

  const rowsIn = (...states) =>
    database.query(changeRows.selectInStates(states));

  const rememberOnly = rows => {
    [unsent, countByShipment, ...editsByType.values()].forEach(map =>
      map.clear(),
    );
    rows.map(parseEntryRow).forEach(remember);
  };

  const listRejections = async (...states) =>
    (await rowsIn(...states)).map(row => ({
      ...parseEntryRow(row),
      rejection: JSON.parse(row.refusal),
    }));

  const rejected = () => listRejections('refused');

  const noteRejection = ({ change, rejection }) => {
    if (rejection.absent) {
      absent.set(recordKey(change.type, change.recordId), rejection);
    }
  };

  rememberOnly(await rowsIn('unsent'));
  rejectedCount = (await rejected()).length;
  (await listRejections('refused', 'dismissed')).forEach(noteRejection);

  const changed = (transaction, effect) =>
    transaction.afterCommit(() => {
      effect();
      transaction.written.queue = true;
    });

  const outdatedBy = changes =>
    changes
      .filter(isCounterMove)
      .flatMap(({ type, recordId }) =>
        Array.from(editsTo(type, recordId)?.keys() ?? []),
      )
      .filter(isCounterMove);

  // `made` holds, by change, the record that it made on this phone.
  const add = (transaction, shipmentId, changes, made = new Map()) => {
    const outdated = Array.from(new Set(outdatedBy(changes)), ({ id }) => id);
    const rows = changes.map(change => [
      change.id,
      shipmentId,
      JSON.stringify(change),
    ]);
    transaction.add(changeRows.remove(outdated));
    transaction.add(changeRows.addUnsent(rows));
    changed(transaction, () => {
      outdated.forEach(id => forget(unsent.get(id)));
      changes.forEach((change, at) => {
        const size = rows[at][2].length;
        remember({ change, shipmentId, size, made: made.get(change) });
      });
    });
  };

  // `answers` are `{ entry, result }`: what the server said of each change.
  const settle = (transaction, answers) => {
    const accepted = answers.filter(({ result }) => result.status === 200);
    const rejections = answers.filter(({ result }) => result.status !== 200);
    transaction.add([
      ...changeRows.markAccepted(accepted.map(({ result }) => result.id)),
      ...changeRows.remove(
        accepted
          .filter(({ entry }) => isEnquiry(entry.change))
          .map(({ result }) => result.id),
      ),
      // A clamped stamp is kept, so that a resend keeps its place in time.
      ...accepted
        .filter(({ result }) => result.updatedAt)
        .map(({ entry, result: { updatedAt } }) =>
          changeRows.rewrite({ ...entry.change, updatedAt }),
        ),
      ...rejections.map(({ result }) => changeRows.markRejected(result)),
    ]);
    if (answers.length > 0) {
      changed(transaction, () => {
        answers.forEach(({ entry }) => forget(entry));
        rejectedCount += rejections.length;
        rejections.forEach(({ entry: { change }, result }) =>
          noteRejection({ change, rejection: result }),
        );
      });
    }
  };

  const refile = (transaction, fromId, toId) => {
    transaction.add([changeRows.refile(fromId, toId)]);
    changed(transaction, () => {
      for (const entry of unsent.values()) {
        if (entry.shipmentId === fromId) {
          count(fromId, -1);
          count(toId, 1);
          entry.shipmentId = toId;
        }
      }
    });
  };

  const resendAccepted = async transaction => {
    const rows = await database.query(changeRows.SELECT_KEPT_AND_UNSENT);
    const setAside = await rejected();
    transaction.add(changeRows.markEveryKeptUnsent());
    changed(transaction, () => {
      rememberOnly(rows);
      rejectedCount = setAside.filter(
        ({ change }) => !unsent.has(change.id),
      ).length;
    });
  };

  const retryRejected = async transaction => {
    const rows = await rowsIn('unsent', 'refused');
    const retried = await rejected();
    transaction.add([changeRows.markEveryRejectedUnsent()]);
    changed(transaction, () => {
      rememberOnly(rows);
      rejectedCount -= retried.length;
      retried.forEach(({ change }) =>
        absent.delete(recordKey(change.type, change.recordId)),
      );
    });
  };

  const dismiss = (transaction, ids) => {
    transaction.add(changeRows.markDismissed(ids));
    changed(transaction, () => {
      rejectedCount -= ids.length;
    });
  };

  // The server's record with this phone's unsent edits on top.
  const replay = (type, record, { user, except }) => {
    let view = record;
    editsTo(type, record.id)?.forEach((edit, change) => {
      if (!except.has(change.id)) {
        const author = findAuthor(change, user);
        view =
          change.type === 'sittings'
            ? applyEdit(view, edit, {
                updatedAt: change.updatedAt,
                user: author,
              })
            : (findSignedHandOff(type, [view]) ??
              applyChange(view, change, author));
      }
    });
    return view;
  };

  return {
    entries: () => Array.from(unsent.values()),
    entry: id => unsent.get(id),
    count: () => unsent.size,
    countFor: shipmentId => countByShipment.get(shipmentId) ?? 0,
    touches: (type, id) => editsTo(type, id) !== undefined,
    rejectedCount: () => rejectedCount,
    rejected,
    findRejectionOfAbsent: key => absent.get(key),
    add,
    settle,
    refile,
    resendAccepted,
    retryRejected,
    dismiss,
    replay,
  };
};
