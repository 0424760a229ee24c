import { translateItemName } from '../catalog/translate.js';
import { ruleError } from '../errors/index.js';
import { cleanCode, listSpellings, readLabelCode } from './codes.js';
import { formatTag, parseTag, sortByTag } from './labels.js';
import {
  buildClaim,
  currentRoll,
  markTagUsed,
  rollsOnJob,
  buildTag,
} from './rolls.js';
import { readStickerCode } from './stickerCodes.js';
import { rollsOfJob } from './tally.js';
import { translateVoidReason } from './translate.js';

// A longer number with no prefix is more likely a product's code than a tag.
const LONGEST_BARE_TAG = 4;

export const coversNumber = (roll, tagNo) =>
  tagNo >= roll.startNo && tagNo <= roll.endNo;

const listClaims = job =>
  rollsOfJob(job)
    .map(roll => buildClaim(job, roll))
    .filter(Boolean);

const firstItem = ({ contents }, field, value) =>
  sortByTag(contents.where('items', field, value))[0];

const findByBarcode = (job, codes) => {
  const item = codes.map(code => firstItem(job, 'barcode', code)).find(Boolean);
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
  const fits = roll => roll.prefix === prefix && coversNumber(roll, tagNo);
  const roll = rollsOnJob(job).find(fits) ?? listClaims(job).find(fits);
  return roll && { tag: buildTag(roll, tagNo) };
};

const findByLabel = (job, tag) =>
  findTaken(job, formatTag(tag, tag.tagNo)) ?? findFree(job, tag);

// Most stickers show only a number. It means the roll in hand, or else the
// only roll that it can mean.
const findByNumber = (job, tagNo, inHand) => {
  const rolls = (
    inHand && coversNumber(inHand, tagNo) ? [inHand] : listClaims(job)
  ).filter(roll => coversNumber(roll, tagNo));
  const prefixes = new Set(rolls.map(roll => roll.prefix));
  return prefixes.size === 1
    ? findByLabel(job, { prefix: rolls[0].prefix, tagNo })
    : prefixes.size > 1 && { isAmbiguous: true };
};

// The tag of a printed sticker: one of the app's own, or of a taught roll.
export const readPrintedTag = (job, code) => {
  const printed = readLabelCode(code);
  if (printed) {
    const tag = parseTag(printed.label);
    const lots = rollsOfJob(job)
      .filter(
        roll => roll.prefix === tag.prefix && coversNumber(roll, tag.tagNo),
      )
      .map(roll => roll.lotNo.toUpperCase());
    const isOtherLot =
      lots.length > 0 &&
      lots.every(lot => lot && lot !== printed.lotNo.toUpperCase());
    return isOtherLot ? undefined : { ...tag, lotNo: printed.lotNo };
  }
  for (const roll of rollsOfJob(job)) {
    const tagNo = readStickerCode(roll, code);
    if (tagNo !== undefined) {
      return parseTag(formatTag(roll, tagNo));
    }
  }
  return undefined;
};

// What a typed or scanned code names on this job: `{ item }` by its label, a
// former label or its barcode; `{ voided }`; a free `{ tag }`; or `{ barcode }`,
// with a `strayTag` if it reads as a tag of some roll that the job lacks.
export const findByCode = (job, text, rollInHand) => {
  const code = cleanCode(text);
  const typed = parseTag(code);
  const byTyped = typed && findByLabel(job, typed);
  const known =
    (byTyped?.item && byTyped) ||
    findByBarcode(job, [...listSpellings(code), text.trim()]) ||
    (typed?.prefix && byTyped);
  if (known) {
    return known;
  }
  const printed = readPrintedTag(job, code);
  const found = printed
    ? findByLabel(job, printed)
    : byTyped ||
      (typed?.prefix === '' && findByNumber(job, typed.tagNo, rollInHand));
  if (found && !found.isAmbiguous) {
    return found;
  }
  const isTagLike =
    typed && (typed.prefix !== '' || code.length <= LONGEST_BARE_TAG);
  const strayTag = !found && (printed ?? (isTagLike && typed));
  return { barcode: code, ...(strayTag && { strayTag }) };
};

// The items that a bare number may mean, on any roll.
export const listItemsNumbered = (job, text) => {
  const tag = parseTag(text);
  return tag?.prefix === ''
    ? sortByTag(job.contents.where('items', 'tagNo', tag.tagNo))
    : [];
};

export const tagInUse = item =>
  ruleError('tag_in_use', { name: translateItemName(item.name) });

export const tagIsVoid = ({ tagLabel, reason }) =>
  ruleError('tag_void', { tag: tagLabel, reason: translateVoidReason(reason) });

const explainTaken = ({ item, voided }) => {
  if (item || voided) {
    throw item ? tagInUse(item) : tagIsVoid(voided);
  }
};

export const checkTagIsFree = (job, { tagLabel }) =>
  explainTaken(findTaken(job, tagLabel) ?? {});

// The free tag that a code names. Looking moves no roll.
export const findFreeTag = (job, user, text) => {
  const found = findByCode(job, text, currentRoll(job, user));
  explainTaken(found);
  if (!found.tag) {
    const label = (found.strayTag ?? parseTag(text))?.tagLabel;
    throw label
      ? ruleError('not_on_roll', { tag: label })
      : ruleError('not_a_tag');
  }
  return found.tag;
};

// For a tag that is about to go on an item.
export const claimTag = (job, user, text) => {
  const tag = findFreeTag(job, user, text);
  return { tag, edits: markTagUsed(job, user, tag) };
};
