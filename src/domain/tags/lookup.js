import { ruleError } from '../errors/index.js';
import { labelOf, parseTag, sortByTag } from './labels.js';
import {
  advancePast,
  claimOf,
  currentRoll,
  rollEdit,
  rollsOnJob,
  tagOf,
} from './rolls.js';
import { rollsOfJob } from './tally.js';

const covers = (roll, tagNo) => tagNo >= roll.startNo && tagNo <= roll.endNo;

const claimsOf = job =>
  rollsOfJob(job)
    .map(roll => claimOf(job, roll))
    .filter(Boolean);

const firstItem = ({ contents }, field, value) =>
  sortByTag(contents.where('items', field, value))[0];

// iOS reads a UPC as an EAN with a leading zero, and Android without it.
const spellingsOf = code => {
  const upc = /^0?(\d{12})$/.exec(code)?.[1];
  return upc ? [upc, `0${upc}`] : [code];
};

const findByBarcode = (job, code) => {
  const item = spellingsOf(code)
    .map(spelling => firstItem(job, 'barcode', spelling))
    .find(Boolean);
  return item && { item };
};

const findTaken = (job, label) => {
  const item = firstItem(job, 'tagLabel', label);
  if (item) {
    return { item };
  }
  const [voided] = job.contents.where('tagVoids', 'tagLabel', label);
  if (!voided) {
    return null;
  }
  const retagged = job.contents
    .all('items')
    .find(other => other.formerTags.includes(label));
  return retagged ? { item: retagged } : { voided };
};

const findFree = (job, { prefix, tagNo }) => {
  const fits = roll => roll.prefix === prefix && covers(roll, tagNo);
  const roll = rollsOnJob(job).find(fits) ?? claimsOf(job).find(fits);
  return roll && { tag: tagOf(roll, tagNo) };
};

const findByLabel = (job, tag) =>
  findTaken(job, labelOf(tag, tag.tagNo)) ?? findFree(job, tag);

// Most stickers show only a number. It means the roll in hand, or else the
// only roll that it can mean.
const findByNumber = (job, tagNo, inHand) => {
  const rolls = (
    inHand && covers(inHand, tagNo) ? [inHand] : claimsOf(job)
  ).filter(roll => covers(roll, tagNo));
  const prefixes = new Set(rolls.map(roll => roll.prefix));
  return (
    prefixes.size === 1 && findByLabel(job, { prefix: rolls[0].prefix, tagNo })
  );
};

// What a typed or scanned code names on this job: `{ item }` by its label, a
// former label or its barcode; `{ voided }`; a free `{ tag }`; or `{ barcode }`.
export const findByCode = (job, text, rollInHand) => {
  const code = text.trim();
  const tag = parseTag(code);
  const byLabel = tag && findByLabel(job, tag);
  return (
    (byLabel?.item && byLabel) ||
    findByBarcode(job, code) ||
    byLabel ||
    (tag?.prefix === '' && findByNumber(job, tag.tagNo, rollInHand)) || {
      barcode: code,
    }
  );
};

export const tagInUse = item => ruleError('tag_in_use', { name: item.name });

export const tagIsVoid = ({ tagLabel, reason }) =>
  ruleError('tag_void', { tag: tagLabel, reason });

export const checkTagIsFree = (job, { tagLabel }) => {
  const { item, voided } = findTaken(job, tagLabel) ?? {};
  if (item || voided) {
    throw item ? tagInUse(item) : tagIsVoid(voided);
  }
};

const freeTagOf = (job, text, roll) => {
  const { item, voided, tag } = findByCode(job, text, roll);
  if (item || voided) {
    throw item ? tagInUse(item) : tagIsVoid(voided);
  }
  if (!tag) {
    const label = parseTag(text)?.tagLabel;
    throw label
      ? ruleError('not_on_roll', { tag: label })
      : ruleError('not_a_tag');
  }
  return tag;
};

// For a tag that is about to go on an item. The user's roll goes on from it;
// anyone else's stays where it is, and skips the label when it gets there.
export const claimTag = (job, user, text) => {
  const roll = currentRoll(job, user);
  const tag = freeTagOf(job, text, roll);
  const isOwn = tag.tagRollId === roll?.id;
  return { tag, edits: isOwn ? [advancePast(job, roll, tag.tagNo, user)] : [] };
};

// Makes the sticker in hand the next one, without using it.
export const continueFrom = (job, user, text) => {
  const roll = currentRoll(job, user);
  const tag = freeTagOf(job, text, roll);
  const isOwn = tag.tagRollId === roll?.id;
  return { tag, edits: isOwn ? [rollEdit(roll, { nextNo: tag.tagNo })] : [] };
};
