import {
  describeChain,
  describeGaps,
  describeUnsignedParties,
} from '../handOff/chainContent.js';
import { describeCheckOff, describeParties } from '../handOff/content.js';
import { countFindings, describeFindings } from '../handOff/findingsContent.js';
import { ifAny, joined, phrase } from '../phrase.js';
import { upgradeSnapshot } from '../version1/upgrade.js';
import { describeChanges } from './changes.js';
import {
  describeHeader,
  describeLegend,
  describeRefusal,
  describeRemarks,
} from './common.js';
import { describeInventory } from './inventory.js';
import { gap, prose, total } from './paragraphs.js';
import { describeSignatures } from './signatures.js';

const describeExceptions = paper => {
  const { exceptions, refusal } = paper.snapshot;
  const counts = [
    ...countFindings(exceptions),
    ifAny('changedCount', exceptions.changes.length),
  ];
  return [
    !refusal && {
      id: 'exceptionSummary',
      type: 'paragraphs',
      part: 'summary',
      paragraphs: [
        gap(12),
        total(joined(' · ', counts)),
        prose(phrase('notAClaim')),
      ],
    },
    ...describeFindings(paper),
    describeChanges(paper, 'changes', exceptions.changes),
  ];
};

// All that a document says, in order, in no language yet. The PDF and the
// review both draw these sections, and nothing else.
//
// A section has an `id`, which is the same wherever a sitting's documents repeat
// it, the `part` of the review that shows it, perhaps a `title`, and a `type`:
//   paragraphs, masthead  `paragraphs`
//   boxes                 `boxes`, side by side on paper
//   table                 `columns`, `rows`, and `none` to say when it is empty
//   gallery, grid         `rows`, several across on paper
// One whose rows hold photos says `hasPhotos`.
// Of each row, `listCells` gives the paragraphs by column, `identify` gives
// `{ itemId, tag, name }`, and `listNotes` gives `{ text, photos }` for what a
// signer should see first. They are functions so that a screen pays only for
// the rows in view.
export const describeDocument = (
  signedSnapshot,
  { signatures = [], sealHash, isReprint = false } = {},
) => {
  const snapshot = upgradeSnapshot(signedSnapshot);
  const { inventory, handOff, handOffId, exceptions, refusal } = snapshot;
  const paper = {
    snapshot,
    signatures,
    sealHash,
    isReprint,
    unseenPhotoIds: new Set(snapshot.unseenPhotoIds),
  };
  const listing = inventory && describeInventory(paper);
  return [
    describeHeader(snapshot),
    handOffId && !refusal && describeParties(paper),
    handOff && refusal && describeUnsignedParties(paper),
    refusal && describeRefusal(refusal),
    describeGaps(paper),
    handOff && describeCheckOff(paper),
    exceptions && describeExceptions(paper),
    listing?.sections,
    inventory?.changes &&
      describeChanges(paper, 'changesSinceReplaced', inventory.changes),
    snapshot.chain && describeChain(paper),
    describeRemarks(snapshot),
    snapshot.legend && describeLegend(snapshot.legend),
    describeSignatures(paper),
    listing?.gallery,
  ]
    .flat()
    .filter(section => section && (section.rows?.length !== 0 || section.none));
};

// Every paragraph of a section, with its titles as paragraphs of no style.
export const listParagraphs = section => {
  const { title, none, columns = [], boxes = [], rows = [] } = section;
  const all = [
    { text: title },
    { text: rows.length === 0 ? none : '' },
    ...columns.map(column => ({ text: column.title })),
    ...(section.paragraphs ?? []),
    ...boxes.flatMap(box => box.slice(1)),
  ];
  for (const row of rows) {
    section.listCells(row).forEach(cell => all.push(...cell));
  }
  return all.filter(Boolean);
};
