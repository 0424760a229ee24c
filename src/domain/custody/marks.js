import { compareText } from '../strings.js';

// A mark is one person's word on one item at one hand-off, stored as a `checks`
// record. It is never edited. A new mark deletes those that it replaces, which
// can only be ones that its author had seen, so no phone erases another's.

const clamp = (value, most) => Math.max(0, Math.min(value, most));

export const readMarkAuthor = mark => mark.markedBy ?? mark.updatedBy;

export const listMarks = ({ contents }, handOffId, itemId) =>
  contents
    .where('checks', 'itemId', itemId)
    .filter(mark => mark.handOffId === handOffId);

// What a mark says of the units: `{ handed, lost, found, staying }`. Its
// shortage is measured from the one that its author saw.
export const readMark = ({ due, shortBefore }, mark) => {
  const isAbsent = mark.result === 'missing' || mark.result === 'staying';
  const staying =
    mark.result === 'staying' ? due : clamp(mark.staying ?? 0, due);
  const change = mark.shortBy - (mark.shortBefore ?? shortBefore);
  const lost = isAbsent ? due - staying : clamp(change, due - staying);
  const found = isAbsent ? 0 : clamp(-change, shortBefore);
  return { handed: due - staying - lost + found, lost, found, staying };
};

// The marks that count, each as `{ mark, handed, … }`, the gravest first. A
// bulk mark is no look at the item, so it yields to one that is.
export const weighMarks = (expectation, marks) => {
  const deliberate = marks.filter(mark => mark.method !== 'bulk');
  return (deliberate.length > 0 ? deliberate : marks)
    .map(mark => ({ mark, ...readMark(expectation, mark) }))
    .sort(
      (a, b) =>
        b.lost - a.lost ||
        a.handed - b.handed ||
        compareText(a.mark.method + a.mark.id, b.mark.method + b.mark.id),
    );
};

export const doWordsAgree = (a, b) =>
  a.handed === b.handed &&
  a.lost === b.lost &&
  (a.staying === 0 || a.mark.stayReason === b.mark.stayReason);

// Whether a mark says more than that the item is here.
export const isFinding = mark =>
  mark.method !== 'bulk' &&
  (mark.result === 'missing' ||
    mark.result === 'staying' ||
    mark.staying > 0 ||
    mark.shortBy > (mark.shortBefore ?? 0));
