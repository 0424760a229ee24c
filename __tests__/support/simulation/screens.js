// What the app's screens can show of a job, by the functions that they call.
import { listEditHistory } from '../../../src/domain/notices/editHistory.js';
import { listNotices } from '../../../src/domain/notices/index.js';
import { listOtherNotes } from '../../../src/domain/notices/otherNotes.js';

export const readOtherNotes = (job, type, record) =>
  listOtherNotes(job, type, record).map(({ text }) => text);

export const readHistory = (job, itemId) =>
  listEditHistory(job, itemId).flatMap(({ versions }) =>
    versions.map(({ text }) => text),
  );

export const readNotices = listNotices;
