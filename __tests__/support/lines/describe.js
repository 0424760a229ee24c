import { parseEntry } from '../../../src/domain/inventory/spoken.js';

// "SC,D top left [note]; CH leg"
export const describeDamages = damages =>
  damages
    .map(({ conditionCodes, locationCodes, note }) =>
      [conditionCodes.join(','), ...locationCodes, note && `[${note}]`]
        .filter(Boolean)
        .join(' '),
    )
    .join('; ');

// `2× Name @Room <Contents> owner {damage}`, with own words in quotes.
const describeItem = item => {
  const {
    name,
    catalogItemId,
    count,
    room,
    contents,
    packedBy,
    damages,
    ...more
  } = item;
  return [
    count > 1 && `${count}×`,
    catalogItemId ? name : `"${name}"`,
    room && `@${room}`,
    contents && `<${contents}>`,
    packedBy,
    damages.length > 0 && `{${describeDamages(damages)}}`,
    ...Object.entries(more).map(pair => pair.join('=')),
  ]
    .filter(Boolean)
    .join(' ');
};

export const describeEntry = line =>
  parseEntry(line).map(describeItem).join(' + ');

export const readTable = table =>
  table
    .trim()
    .split('\n')
    .map(row => row.split('=>').map(cell => cell.trim()));
