import { describeRemarks } from './content/common.js';
import { describeDocument } from './content/index.js';
import { asTime, joined, phrase } from './phrase.js';

// The sections of a sitting's documents, arranged for a small screen. The
// parts hold every section; `headlines` and `noted` repeat what matters most.

const COUNTED = ['noted', 'lines', 'highValue', 'remarks', 'photos'];

const listSections = ({ documents }) => {
  const sections = new Map();
  for (const { snapshot } of documents) {
    for (const section of describeDocument(snapshot)) {
      if (!sections.has(section.id)) {
        sections.set(section.id, section);
      }
    }
  }
  return [...sections.values()];
};

// An entry is a section's heading, one of its rows, or all of a section that
// has no rows. Its id outlasts a change to what it says.
const listEntries = section => {
  if (!section.rows) {
    return [{ id: section.id, type: 'block', section }];
  }
  const repeats = new Map();
  const rows = section.rows.map(row => {
    const subject = section.identify(row);
    const key = `${section.id}/${subject.itemId ?? subject.tag ?? row.id ?? ''}`;
    repeats.set(key, (repeats.get(key) ?? 0) + 1);
    const id = `${key}/${repeats.get(key)}`;
    return { id, type: 'row', section, row, subject };
  });
  return [{ id: section.id, type: 'heading', section }, ...rows];
};

// One entry for each item or extra piece that has notes, whoever noted them.
const gatherNotes = entries => {
  const gathered = new Map();
  for (const { id, type, section, row, subject } of entries) {
    const notes = type === 'row' && section.listNotes?.(row);
    if (notes) {
      const key = subject.itemId ?? id;
      const entry = gathered.get(key) ?? {
        id: `noted/${key}`,
        type: 'noted',
        subject,
        notes: [],
      };
      entry.notes.push(...notes);
      gathered.set(key, entry);
    }
  }
  return [...gathered.values()];
};

// The first total's leading figure stands alone, as the title.
const listHeadlines = sections => {
  const [first = '', ...others] = sections
    .flatMap(({ paragraphs, boxes }) => paragraphs ?? boxes?.[0].slice(1) ?? [])
    .filter(paragraph => paragraph?.style === 'total' || paragraph?.headline)
    .map(({ text, headline }) => headline ?? text);
  const [title, ...rest] = first.separator === ' · ' ? first.parts : [first];
  return [title, joined(' · ', rest), ...others].filter(Boolean);
};

export const buildReview = sitting => {
  const sections = listSections(sitting);
  const inPart = name => sections.filter(({ part }) => part === name);
  const listPart = (...names) => names.flatMap(inPart).flatMap(listEntries);
  const snapshots = sitting.documents.map(({ snapshot }) => snapshot);
  const { headings, consent, unseenPhotoIds } = snapshots[0];
  const { lines, replaces = [] } =
    snapshots.find(({ inventory }) => inventory)?.inventory ?? {};
  // The totals head the review, so an unsigned hand-off is named after them.
  const summaries = inPart('summary').sort(
    (a, b) => Number(a.id === 'gaps') - Number(b.id === 'gaps'),
  );
  const report = listPart('report');
  const everyLine = listPart(lines ? 'lines' : 'checkOff');
  return {
    headings,
    consent,
    lines,
    asksValues: sections.some(({ id }) => id === 'declaration'),
    hasHandOff: snapshots.some(({ handOff }) => handOff),
    unseenPhotoIds: unseenPhotoIds ?? [],
    statements: sections.filter(({ statement }) => statement),
    headlines: listHeadlines([...summaries, ...inPart('highValue')]).concat(
      replaces.map(({ signedAt }) =>
        phrase('review.replaces', { time: asTime(signedAt) }),
      ),
    ),
    parts: {
      noted: gatherNotes([...report, ...everyLine]),
      lines: everyLine,
      highValue: listPart('highValue'),
      report,
      checkOff: lines ? listPart('checkOff') : [],
      photos: listPart('photos'),
      terms: listPart('statement', 'summary', 'terms'),
    },
  };
};

const countRows = entries =>
  entries.filter(
    ({ type, section, subject }) =>
      type === 'noted' ||
      (type === 'row' &&
        (subject.itemId ||
          section.id === 'lines' ||
          section.part === 'remarks')),
  ).length;

// The review's tabs, as `{ name, count, entries }`. Remarks join them only
// here, since they are still being written.
export const listReviewTabs = ({ parts }, remarks, changedIds = []) => {
  const { noted, lines, highValue, ...rest } = parts;
  const changed = new Set(changedIds);
  return Object.entries({
    changed: Object.values(
      changed.size > 0 ? { lines, highValue, ...rest } : {},
    )
      .flat()
      .filter(entry => changed.has(entry.id)),
    noted,
    lines,
    highValue,
    remarks: listEntries(describeRemarks({ remarks })),
    ...rest,
  })
    .filter(([, entries]) => entries.length > 0)
    .map(([name, entries]) => ({
      name,
      entries,
      count: (COUNTED.includes(name) && countRows(entries)) || undefined,
    }));
};

const readEntry = ({ type, section, row, notes }) =>
  JSON.stringify(
    type === 'block' ? (section.boxes ?? section.paragraphs) : (row ?? notes),
  );

// What a reader must look at again: the `entryIds` that are new or say
// something else, and the `tags` of the items behind them, gone ones too.
export const compareReviews = (earlier, later) => {
  const index = ({ parts }) =>
    new Map(
      Object.values(parts)
        .flat()
        .map(entry => [entry.id, entry]),
    );
  const [before, after] = [index(earlier), index(later)];
  const changed = [...after.values()].filter(
    entry =>
      !before.has(entry.id) ||
      (entry.section?.type !== 'gallery' &&
        readEntry(before.get(entry.id)) !== readEntry(entry)),
  );
  const gone = [...before.values()].filter(entry => !after.has(entry.id));
  const listSubjects = name => [
    ...new Set([...changed, ...gone].flatMap(one => one.subject?.[name] ?? [])),
  ];
  return {
    entryIds: changed.map(entry => entry.id),
    tags: listSubjects('tag'),
    itemIds: listSubjects('itemId'),
  };
};
