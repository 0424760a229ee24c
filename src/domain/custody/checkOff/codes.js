import { t } from '../../language/index.js';
import { isHere, buildChecklistLine } from '../line.js';
import { describeItemCustody, describeLot } from '../whereabouts.js';
import { ruleError } from '../../errors/index.js';
import { parseTag } from '../../tags/labels.js';
import { findByCode, tagIsVoid } from '../../tags/lookup.js';

const LONGEST_SHOWN = 40;

// A piece that was received stays on the checklist though its line is deleted,
// and a bare number may fit a piece on each roll.
const searchEverything = (job, code) => {
  const tag = parseTag(code);
  return job.contents
    .everything('items')
    .filter(
      item =>
        item.barcode === code ||
        item.tagLabel === tag?.tagLabel ||
        (tag?.prefix === '' && item.tagNo === tag.tagNo),
    );
};

// The line that a scanned or typed code names. Of two pieces with one tag, it
// is the one not yet seen.
export const lineOfCode = (job, handOff, text) => {
  const code = text.trim();
  const { item, voided } = findByCode(job, code);
  if (voided) {
    throw tagIsVoid(voided);
  }
  const lines = (
    item
      ? job.contents.where('items', 'tagLabel', item.tagLabel)
      : searchEverything(job, code)
  )
    .map(({ id }) => buildChecklistLine(job, handOff, id))
    .filter(Boolean);
  const labels = [...new Set(lines.map(line => line.item.tagLabel))];
  if (labels.length === 0 && item) {
    const { lots } = describeItemCustody(job, item);
    const whereabouts = [...new Set(lots.map(describeLot))].join('. ');
    throw ruleError('held_elsewhere', { tag: item.tagLabel, whereabouts });
  }
  if (labels.length === 0) {
    const shown = parseTag(code)?.tagLabel ?? code.slice(0, LONGEST_SHOWN);
    throw ruleError('not_listed', { tag: shown });
  }
  if (labels.length > 1) {
    throw ruleError('ambiguous', {
      tags: labels.reduce((first, second) =>
        t('{first} or {second}', { first, second }),
      ),
    });
  }
  return (
    lines.find(line => line.item.barcode === code) ??
    lines.find(line => !isHere(line)) ??
    lines[0]
  );
};
