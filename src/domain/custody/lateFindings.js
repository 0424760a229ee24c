import { inCreationOrder, isLive } from '../records/lists.js';
import { readCheckedId } from './chain.js';
import { findExpectation } from './expectations.js';
import { findPartingLink, findSigningMove } from './findings.js';
import { isUnderWay } from './handOffs.js';
import { findCustody, listLinksSince, listLots } from './holders.js';
import { isWith } from './lots.js';
import { isFinding, listMarks, readMarkAuthor } from './marks.js';
import { crewName, describeGiver } from './parties.js';

// A late finding is a mark, a damage or an extra that a receipt should have had,
// from a phone that synced after the signing. The receipt cannot change, so it
// is shown, and can be signed as an exception report:
//   { id, kind, record, item, link, watch, by, createdAt, isSigned }
// `kind` is missing, short, staying, present, damage or extra, and `link` is the
// hand-off whose receipt, or crew's report, lacks it.

const classifyMark = mark => {
  if (mark.result === 'missing' || mark.result === 'staying') {
    return mark.result;
  }
  if (mark.shortBy > (mark.shortBefore ?? 0)) {
    return 'short';
  }
  return mark.staying > 0 ? 'staying' : 'present';
};

const doesReceiptAgree = (mark, { check, stay }) => {
  if (check?.method === 'matched') {
    return true;
  }
  if (!check || mark.result === 'staying') {
    return !check && mark.result === 'staying';
  }
  if (mark.result === 'missing' || check.result === 'missing') {
    return (mark.result === 'missing') === (check.result === 'missing');
  }
  const hasSameShortage =
    check.quantity && Number.isInteger(mark.shortBefore)
      ? mark.shortBy - mark.shortBefore ===
        (check.lost ?? 0) - (check.found ?? 0)
      : mark.shortBy === (check.shortBy ?? 0);
  return hasSameShortage && (mark.staying ?? 0) === (stay?.count ?? 0);
};

// No checklist can offer a mark on an item that its giver turns out not to have,
// as when the customer kept it. This gives the last receipt that bears on it.
const findLinkBeyondGiver = (job, source, itemId) => {
  const custody = findCustody(job);
  const item = job.contents.get('items', itemId);
  return (
    isLive(item) &&
    !listLots(custody, item).some(isWith(describeGiver(job, source))) &&
    (custody.movesByItem.get(itemId) ?? custody.links).slice(-1)[0]
  );
};

// The signed hand-off whose receipt says otherwise than a mark, if any.
const findDifferingLink = (job, source, mark) => {
  const { links, movesByItem } = findCustody(job);
  const isOwn = link => readCheckedId(link.handOff) === source.id;
  const moves = (movesByItem.get(mark.itemId) ?? []).filter(isOwn);
  if (moves.length > 0) {
    return !moves.some(move => doesReceiptAgree(mark, move)) && moves[0];
  }
  const link =
    isFinding(mark) &&
    (findPartingLink(job, source, mark.itemId) ??
      links.find(isOwn) ??
      findLinkBeyondGiver(job, source, mark.itemId));
  return link && !doesReceiptAgree(mark, link) && link;
};

const listLateMarks = (job, source, isUnknown) =>
  job.contents
    .where('checks', 'handOffId', source.id)
    .filter(mark =>
      source.state === 'signed'
        ? mark.method !== 'bulk'
        : isFinding(mark) && isUnknown(mark),
    )
    .flatMap(mark => {
      const link = findDifferingLink(job, source, mark);
      return link ? { kind: classifyMark(mark), record: mark, link } : [];
    });

// Damage was noted on the wrong item, which was then marked missing by someone
// who had seen that: no mark is left that says it is here.
const isWithdrawn = (job, { handOffId, itemId }, { check }) =>
  check?.result === 'missing' &&
  !listMarks(job, handOffId, itemId).some(
    ({ result, method }) => result !== 'missing' && method !== 'bulk',
  );

const listLateDamage = (job, source, isOpen) =>
  job.contents.where('damages', 'handOffId', source.id).flatMap(damage => {
    const link =
      !findSigningMove(job, damage) &&
      !(isOpen && findExpectation(job, source, damage.itemId)) &&
      findPartingLink(job, source, damage.itemId);
    return link && !isWithdrawn(job, damage, link)
      ? { kind: 'damage', record: damage, link }
      : [];
  });

const listLateExtras = (job, source, isUnknown) => {
  const since = listLinksSince(
    findCustody(job),
    source,
    describeGiver(job, source),
  );
  const own = since.filter(link => readCheckedId(link.handOff) === source.id);
  // A receipt of version 0.2.0 does not list its extras' ids.
  const isListed = extra =>
    own.some(({ handOff }) =>
      handOff.extraIds
        ? handOff.extraIds.includes(extra.id)
        : extra.createdAt <= handOff.completedAt,
    );
  const link = own[0] ?? since[0];
  return job.contents
    .where('extras', 'handOffId', source.id)
    .filter(extra => link && !extra.staying && !isListed(extra))
    .filter(extra => own.length > 0 || isUnknown(extra))
    .map(extra => ({ kind: 'extra', record: extra, link }));
};

const listLateAt = (job, source) => {
  const isOpen = isUnderWay(job, source);
  // Whoever cancelled a hand-off gave up the findings that they had seen.
  const isUnknown = ({ id }) =>
    source.state === 'open' || source.seenIds?.includes(id) === false;
  return [
    // An open checklist shows its own marks, except of items that have left.
    ...listLateMarks(job, source, mark =>
      isOpen ? !findExpectation(job, source, mark.itemId) : isUnknown(mark),
    ),
    ...listLateDamage(job, source, isOpen),
    ...(isOpen ? [] : listLateExtras(job, source, isUnknown)),
  ];
};

const buildLateFindings = job => {
  const { contents } = job;
  const signedIds = new Set(
    contents.all('documents').flatMap(one => one.lateFindingIds ?? []),
  );
  const findings = contents
    .all('handOffs')
    .filter(source => !source.twinOf)
    .flatMap(source => listLateAt(job, source))
    .map(({ kind, record, link }) => ({
      id: record.id,
      kind,
      record,
      item: contents.get('items', record.itemId ?? record.matchedItemId),
      link,
      watch: link.watch ?? link.giver,
      by: crewName(
        job,
        record.method ? readMarkAuthor(record) : record.createdBy,
      ),
      createdAt: record.createdAt,
      isSigned: signedIds.has(record.id),
    }));
  return inCreationOrder(findings);
};

const SOURCE_TYPES = [
  'items',
  'handOffs',
  'checks',
  'damages',
  'extras',
  'documents',
];
const cache = new WeakMap();

export const listLateFindings = job => {
  const { contents } = job;
  if (findCustody(job).links.length === 0) {
    return [];
  }
  const key = SOURCE_TYPES.map(type => contents.version(type)).join();
  if (cache.get(contents.identity)?.key !== key) {
    cache.set(contents.identity, { key, findings: buildLateFindings(job) });
  }
  return cache.get(contents.identity).findings;
};

// Those of one hand-off that no exception report holds yet.
export const listUnsignedLateFindings = (job, handOffId) =>
  listLateFindings(job).filter(
    ({ link, isSigned }) =>
      !isSigned && (!handOffId || link.handOff.id === handOffId),
  );
