import { describers } from '../catalog/data/wording.js';
import { spanishNames, translatePart } from '../catalog/translate.js';
import { sumBy } from '../collections.js';
import { translateDamageWords } from '../damage/index.js';
import { spanishLocations } from '../damage/spanishNames.js';
import { ruleError } from '../errors/index.js';
import { capitalised } from '../strings.js';
import { listWords } from '../words.js';

// An item that comes apart is tagged in parts, named "Bed, queen: headboard".

export const namePart = (name, part) => `${name}: ${part}`;

export const splitPartName = name => {
  const cut = name.lastIndexOf(': ');
  return cut < 0
    ? { name }
    : { name: name.slice(0, cut), part: name.slice(cut + 2) };
};

// How bulky a part is beside the others. Any that is not listed counts 2.
const bulk = [
  [/^(body|piano|console|case|dresser|desk|sofa|cabinet|table)$/, 12],
  [/mattress|section|chaise|walls/, 6],
  [/box spring|base|frame|hutch|top|platform/, 5],
  [
    /rails|slats|legs|hardware|supports|leaf|leaves|ladder|pendulum|weights|lyre|springs|net|cues|posts|shelves/,
    0.7,
  ],
];

const weighPart = part =>
  bulk.find(([pattern]) => pattern.test(part))?.[1] ?? 2;

// The cubic feet of each of `parts`, to the half foot, out of a whole that has
// `allParts`. A part that is left behind takes its share with it.
export const shareVolume = (cubicFeet, parts, allParts = parts) => {
  const weights = allParts.map(weighPart);
  const total = sumBy(weights, weight => weight);
  const shares = weights.map(
    weight => Math.round((2 * cubicFeet * weight) / total) / 2,
  );
  shares[weights.indexOf(Math.max(...weights))] +=
    cubicFeet - sumBy(shares, share => share);
  return parts.map(part => Math.max(0, shares[allParts.indexOf(part)] ?? 0));
};

const singular = text => text.replace(/(?:ves|f|s)\b/g, '');

// By the name on its chip. The "red" of a trampoline is its net, or a color.
const isSaidInSpanish = ({ note, locationCodes }, part) => {
  const readStems = text =>
    listWords(text)
      .filter(word => !/^(del?|la|los|con|y)$/.test(word))
      .map(word => word.replace(/[aeo]?s?$/, ''));
  const name = spanishNames.parts.get(part)?.name;
  const said = readStems(
    [note, ...locationCodes.map(code => spanishLocations[code])].join(' '),
  );
  return (
    Boolean(name) &&
    !describers.has(name) &&
    readStems(name).every(stem => said.includes(stem))
  );
};

// The part that a damage's own words name: "footboard scratched", "leg broken".
export const findPartNamed = (damage, parts) => {
  const { note, locationCodes } = damage;
  const said = ` ${singular([translateDamageWords(note), ...locationCodes].join(' '))} `;
  const isSaid = part =>
    singular(part)
      .split(' ')
      .every(word => word === 'section' || said.includes(` ${word} `));
  const isInNote = part => !locationCodes.includes(singular(part));
  const named = parts
    .filter(part => isSaid(part) || isSaidInSpanish(damage, part))
    .sort((a, b) => isInNote(b) - isInNote(a) || b.length - a.length);
  // "top of the leg" is on the legs.
  return named.find(part => part !== 'top') ?? named[0];
};

export const findDamagedPart = (damage, parts) =>
  damage.part ?? findPartNamed(damage, parts) ?? parts[0];

export const checkPartsKeepDamage = (damages, parts) => {
  const stranded = damages.find(({ part }) => part && !parts.includes(part));
  if (stranded && parts.length > 0) {
    throw ruleError('part_has_damage', { part: translatePart(stranded.part) });
  }
};

// On an item that is tagged whole, the note says which part was meant.
export const withPartInNote = ({ part, ...damage }) =>
  !part || findPartNamed(damage, [part])
    ? damage
    : {
        ...damage,
        note: [capitalised(part), damage.note].filter(Boolean).join(': '),
      };
