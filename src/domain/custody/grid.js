import { groupBy } from '../collections.js';
import { listUnusedVoids } from '../tags/tally.js';

// The check-off sheet: one section per roll, whose cells run in number order.
// `entries` have `rollId` and `no`. Long runs of unused numbers are left out,
// so a stray tag far down a roll cannot make the sheet endless.
const LONGEST_GAP = 10;

const gridSections = (entries, longestGap) => {
  const byRoll = groupBy(entries, entry => entry.rollId);
  return Array.from(byRoll, ([rollId, ofRoll]) => {
    const cells = [];
    for (const entry of ofRoll.sort((a, b) => a.no - b.no)) {
      const next = (cells[cells.length - 1]?.no ?? entry.no) + 1;
      if (entry.no - next <= longestGap) {
        for (let no = next; no < entry.no; no += 1) {
          cells.push({ rollId, no, unused: true });
        }
      }
      cells.push(entry);
    }
    return { rollId, cells };
  });
};

// Each cell has `no`, and `line`, `voided` or `unused`. The last two show
// only when the sheet `isWhole`: in a part, a gap is just another item.
export const checkOffGrid = (job, { lines, isWhole }) => {
  const voids = isWhole ? listUnusedVoids(job) : [];
  return gridSections(
    [
      ...lines.map(line => ({
        rollId: line.item.tagRollId,
        no: line.item.tagNo,
        line,
      })),
      ...voids.map(({ tagRollId, tagNo, tagLabel }) => ({
        rollId: tagRollId,
        no: tagNo,
        tag: tagLabel,
        voided: true,
      })),
    ],
    isWhole ? LONGEST_GAP : 0,
  ).map(({ rollId, cells }) => ({
    rollId,
    roll: job.directory.get('tagRolls', rollId),
    cells,
  }));
};
