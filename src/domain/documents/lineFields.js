import * as v from 'valibot';
import { body, code, quiet, strong } from './content/paragraphs.js';
import { asContents, asDollars, asItemName, asRoom, phrase } from './phrase.js';
import { count, mark, text } from './schemaParts.js';

const yesOrNo = isSet => phrase(isSet ? 'yes' : 'no');

const quietly = say => value => quiet(phrase(say, { value }));

const namePart = ([number, parts]) => phrase('partOf', { number, parts });

export const packingCodes = { carrier: 'CP', owner: 'PBO' };

export const disassemblyCodes = { carrier: 'CD', owner: 'DBO' };

export const proGearCodes = { member: 'M-PRO', spouse: 'S-PRO' };

// A field whose value is one of the trade's codes.
const codedField = (name, codes) => ({
  name,
  schema: v.picklist(Object.keys(codes)),
  show: choice => phrase(`${name}.${choice}`),
  print: choice =>
    quiet(
      phrase('codeMeaning', {
        code: codes[choice],
        meaning: phrase(`${name}.${choice}`),
      }),
    ),
});

// Frozen as text, since a reading of 0 is not an empty one.
const readingField = name => ({
  name,
  schema: text,
  freeze: item => item[name]?.toString(),
  print: quietly(name),
  describes: true,
});

// CP and PBO describe containers, not loose furniture.
const isPacked = ({ carton, contents }) => Boolean(carton || contents);

const isUnnamedCarton = ({ carton, name }) => carton && !/^carton/i.test(name);

// "Carrier" is what every item starts with, so for a sofa it says nothing.
export const freezePacker = item =>
  item.packedBy === 'owner' ? 'owner' : isPacked(item) && 'carrier';

// The one description of an item's signed fields. Freezing, the snapshot's
// schema, exception records, the review and the PDF all follow from it.
//   name      the field of the line; its label is the phrase `field.<name>`
//   schema    its value; an empty value is left out of the line
//   freeze    the value, from the item; by default the item's field of that name
//   sources   the item's fields behind it, which tell who changed it
//   show      the value in an exception record; by default the value itself
//   whenEmpty what an exception record shows for no value
//   print     its paragraph, from `(value, line)`
//   column    where the inventory prints it; by default under the name
//   describes whether the high-value list repeats it
export const lineFields = [
  {
    name: 'tag',
    schema: text,
    isRequired: true,
    freeze: item => item.tagLabel,
    sources: ['tagLabel'],
    print: strong,
    column: 'tag',
  },
  {
    name: 'name',
    schema: text,
    isRequired: true,
    show: asItemName,
    print: name => body(asItemName(name)),
  },
  {
    name: 'room',
    schema: text,
    isRequired: true,
    show: asRoom,
    print: room => body(asRoom(room)),
    column: 'room',
  },
  {
    name: 'quantity',
    schema: count,
    freeze: item => item.quantity > 1 && item.quantity,
    show: String,
    whenEmpty: '1',
    print: quantity => body(String(quantity)),
    column: 'quantity',
  },
  {
    name: 'part',
    schema: v.strictTuple([count, count]),
    freeze: item => item.partNo && [item.partNo, item.partCount ?? item.partNo],
    sources: ['partNo', 'partCount'],
    show: namePart,
    print: part => quietly('part')(namePart(part)),
    describes: true,
  },
  {
    name: 'packedBy',
    schema: v.picklist(Object.keys(packingCodes)),
    freeze: freezePacker,
    sources: ['packedBy', 'carton', 'contents'],
    show: packer => phrase(`packer.${packer}`),
    print: (packer, line) =>
      (isPacked(line) || line.printsPacker) &&
      code(packingCodes[packer], 'body', phrase(`packedBy.${packer}`)),
    column: 'packedBy',
  },
  {
    name: 'highValue',
    schema: mark,
    show: yesOrNo,
    whenEmpty: yesOrNo(false),
    print: () => strong(phrase('highValueMark')),
  },
  {
    name: 'declaredValue',
    schema: count,
    freeze: item => item.highValue && item.declaredValue,
    sources: ['declaredValue', 'highValue'],
    show: asDollars,
    print: amount => quietly('declaredValue')(asDollars(amount)),
  },
  {
    name: 'carton',
    schema: mark,
    show: yesOrNo,
    whenEmpty: yesOrNo(false),
    print: (_, line) => !line.contents && quiet(phrase('cartonUnlisted')),
  },
  {
    name: 'contents',
    schema: text,
    show: asContents,
    print: (contents, line) =>
      quietly(isUnnamedCarton(line) ? 'cartonContents' : 'contents')(
        asContents(contents),
      ),
    describes: true,
  },
  { name: 'makeModel', schema: text, print: quiet, describes: true },
  { name: 'serial', schema: text, print: quietly('serial'), describes: true },
  { name: 'caliber', schema: text, print: quietly('caliber'), describes: true },
  readingField('odometer'),
  readingField('keyCount'),
  codedField('proGear', proGearCodes),
  {
    name: 'proGearPounds',
    schema: count,
    freeze: item => item.proGear && item.proGearPounds,
    sources: ['proGearPounds', 'proGear'],
    show: String,
    print: pounds => quietly('proGearPounds')(String(pounds)),
  },
  codedField('disassembledBy', disassemblyCodes),
  { name: 'notes', schema: text, print: quiet, describes: true },
  { name: 'formerTags', schema: v.array(text), print: quietly('formerTags') },
].map(field => ({
  freeze: item => item[field.name],
  sources: [field.name],
  show: value => value,
  whenEmpty: '',
  column: 'article',
  ...field,
}));

export const printFields = (fields, line) => {
  const paragraphs = [];
  // Indexed, since a phone runs this for every field of 2,000 lines.
  for (let at = 0; at < fields.length; at += 1) {
    const value = line[fields[at].name];
    if (value !== undefined) {
      paragraphs.push(fields[at].print(value, line));
    }
  }
  return paragraphs;
};
