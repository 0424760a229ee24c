import { methodNames } from '../custody/methodNames.js';
import { counted } from '../plural.js';
import { rollName } from '../tags/rolls.js';

export const kindNames = {
  inventory: 'Inventory',
  exception: 'Exception report',
  handoff_receipt: 'Hand-off receipt',
};

// "Hand-off receipt: delivery"
export const documentTitle = (kind, subject) =>
  `${kindNames[kind]}: ${subject.toLowerCase()}`;

export const roleNames = {
  customer: 'Customer',
  crew: 'Crew',
  receiver: 'Outside party',
};

export { methodNames };

export const consent = {
  statement: 'I agree to sign and get my copy electronically.',
  details: [
    'This covers only the documents that you are signing now.',
    'You may ask the carrier for a paper copy, now or later.',
    'You may decline before you sign, and withdraw for later documents by telling the crew or the carrier.',
    'Your copy is a PDF file, which needs a phone or computer that opens PDFs.',
  ],
};

export const statements = {
  inventory:
    'We have checked the articles on this inventory. It lists the goods tendered, those of high value, and their condition at origin, except as our remarks say. A line with no condition means normal wear.',
  receipt:
    'The pieces marked as received changed hands in apparent good condition, except as noted here, on the inventory or on an exception report. This receipt does not release the carrier or anyone else from liability for loss or damage.',
  exception:
    'This report records what was found and by whom. It is not itself a claim, and it admits no fault. A claim for loss or damage is made separately, in writing, to the carrier.',
};

export const printedRollName = roll => (roll ? rollName(roll) : 'Unknown roll');

// "Scratched: top left. Under the lamp"
export const damageText = ({ words, note }) =>
  [words, note].filter(Boolean).join('. ');

export const refusalText = ({ name, reason }) =>
  reason === 'absent'
    ? `${name} was absent and did not sign.`
    : `${name} refused to sign.`;

// ["2 extra pieces", "1 extra piece not handed over"], of those with no match.
export const extrasSummary = extras => {
  const unmatched = extras.filter(extra => !extra.matchedItemId);
  const withheld = unmatched.filter(extra => extra.withheld).length;
  const here = unmatched.length - withheld;
  return [
    here > 0 && counted(here, 'extra piece'),
    withheld > 0 && `${counted(withheld, 'extra piece')} not handed over`,
  ].filter(Boolean);
};

const TAGS_NAMED = 8;

export const someTags = tags =>
  tags.length > TAGS_NAMED
    ? `${tags.slice(0, TAGS_NAMED).join(', ')} and ${tags.length - TAGS_NAMED} more`
    : tags.join(', ');

// "300 scanned, 19 tapped, 1 marked in bulk"
export const methodSummary = sheets => {
  const totals = {};
  for (const { method } of sheets.flatMap(sheet => sheet.cells)) {
    totals[method] = (totals[method] ?? 0) + 1;
  }
  return Object.keys(methodNames)
    .filter(method => totals[method])
    .map(method => `${totals[method]} ${methodNames[method]}`)
    .join(', ');
};

export const inventorySummary = ({ lines }) => {
  const items = lines.filter(line => !line.voided);
  return [
    counted(items.length, 'item'),
    `${items.filter(line => line.damages).length} with damage noted`,
    `${items.filter(line => line.highValue).length} of high value`,
  ].join(' · ');
};
