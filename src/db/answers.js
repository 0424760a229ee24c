import { buildRejection, ruleError } from '../domain/errors/index.js';
import { listParents } from '../domain/merge/parents.js';
import { recordKey } from '../domain/records/types.js';
import { isEnquiry } from './dismissRejected.js';

// The server has yet to get something that this change rests on.
export const WAITING = 424;

// The results that settle a change, as `{ entry, result }`. A refusal is
// `absent` if the reply lacks its record. What waits for such a record would
// wait for ever, so it is refused too, and the two are tried again together.
export const listAnswers = (queue, reply) => {
  const answers = [];
  const absent = new Map();
  const returned = new Map();

  const isReturned = ({ type, recordId }) => {
    if (!returned.has(type)) {
      returned.set(type, new Set(reply[type]?.map(record => record.id)));
    }
    return returned.get(type).has(recordId);
  };

  const findCause = ({ type, recordId, fields }) =>
    [{ type, id: recordId }, ...listParents(type, fields)]
      .map(needed => recordKey(needed.type, needed.id))
      .map(key => absent.get(key) ?? queue.findRejectionOfAbsent(key))
      .find(Boolean);

  const reject = (entry, rejection) => {
    const { change } = entry;
    const result = { ...rejection, absent: !isReturned(change) };
    if (result.absent) {
      absent.set(recordKey(change.type, change.recordId), result);
    }
    answers.push({ entry, result });
  };

  for (const result of reply.results ?? []) {
    const entry = queue.entry(result.id);
    if (!entry) {
      continue;
    }
    if (result.status === 200) {
      answers.push({ entry, result });
    } else if (isEnquiry(entry.change) && !result.unjudged) {
      const isAbsent = !isReturned(entry.change);
      answers.push({
        entry,
        result: { id: result.id, status: 200, absent: isAbsent },
      });
    } else if (result.status !== WAITING) {
      reject(entry, result);
    } else {
      const cause = findCause(entry.change);
      if (cause) {
        const { unjudged } = cause;
        reject(entry, {
          id: result.id,
          ...buildRejection(ruleError('rests_on_refused')),
          unjudged,
        });
      }
    }
  }
  return answers;
};
