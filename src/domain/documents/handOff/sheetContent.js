import { groupBy } from '../../collections.js';
import { small, strong } from '../content/paragraphs.js';
import { ifAny, joined, phrase } from '../phrase.js';
import { checkMethods } from './schema.js';

// A receipt's check-off sheets: one grid of tags for each roll.

export const nameMethod = method => method && phrase(`method.${method}`);

// "300 scanned, 19 tapped, 1 marked in bulk"
export const summariseMethods = sheets => {
  const totals = groupBy(
    sheets.flatMap(sheet => sheet.cells),
    cell => cell.method,
  );
  return joined(
    ', ',
    checkMethods.map(
      method =>
        totals.has(method) &&
        phrase('methodCount', {
          count: totals.get(method).length,
          method: nameMethod(method),
        }),
    ),
  );
};

// Each mark is a word as well as a look, so it survives a fax.
const describeMark = cell => {
  const { mark, method, shortBy, handed, quantity } = cell;
  if (mark === 'missing') {
    return {
      look: 'reversed',
      words: [
        shortBy < quantity
          ? phrase('cell.short', { count: shortBy })
          : phrase('cell.missing'),
      ],
    };
  }
  const isHere = mark === 'present' || mark === 'damaged';
  const part =
    handed + (shortBy ?? 0) < quantity &&
    phrase('cell.part', { count: handed, quantity });
  if (mark === 'damaged' || (isHere && shortBy)) {
    return {
      look: 'shaded',
      words: [
        mark === 'damaged' && phrase('cell.damaged'),
        ifAny('cell.short', shortBy),
        part,
      ],
    };
  }
  return isHere
    ? { look: 'ticked', words: [part || phrase(`cell.${method}`)] }
    : { look: 'quiet', words: [phrase(`cell.${mark}`)] };
};

// A grid's one cell is the tag and then the words of its mark.
export const describeSheet = ({ roll, cells }, at) => ({
  id: `sheet/${at}`,
  type: 'grid',
  part: 'checkOff',
  title: phrase('checkOffSheet', { roll }),
  rows: cells,
  identify: ({ itemId, tag, mark }) => ({
    itemId,
    tag,
    name: mark === 'void' ? phrase('tagNotUsed') : undefined,
    isVoid: mark === 'void',
    isAbsent: mark === 'missing',
  }),
  chooseLook: cell => describeMark(cell).look,
  listCells: cell => {
    const { look, words } = describeMark(cell);
    const meaning = look === 'ticked' ? phrase('received') : undefined;
    return [
      [
        strong(cell.tag),
        ...words.map(word => word && { ...small(word), meaning }),
      ],
    ];
  },
});
