import { shipmentOfCode } from '../orders/barcode.js';
import { cleanCode } from './codes.js';
import { findByCode, findFreeTag, listItemsNumbered } from './lookup.js';
import { currentRoll, nextTag } from './rolls.js';

// What the Scan tab makes of a code: `{ shipment }` or what `findByCode` gives,
// with `otherItems` where a bare number is also on another roll's sticker.
// With no `job`, a code that names no shipment gives null.
export const identifyCode = ({ directory, job, user }, text) => {
  const code = cleanCode(text);
  const found = job && findByCode(job, text, currentRoll(job, user));
  const otherItems = (job ? listItemsNumbered(job, code) : []).filter(
    item => item.tagLabel !== found.item?.tagLabel,
  );
  if (otherItems.length > 0) {
    return { ...found, otherItems };
  }
  if (found && found.barcode === undefined) {
    return found;
  }
  const shipment =
    shipmentOfCode(directory, code) ??
    shipmentOfCode(directory, code.toUpperCase());
  return shipment ? { shipment } : found;
};

// What a code gives a new item's form: the sticker in hand, a sticker whose roll
// the job lacks, or a barcode.
export const holdCode = (job, user, code) => {
  const roll = currentRoll(job, user);
  const { barcode, strayTag } = findByCode(job, code, roll);
  if (strayTag) {
    return { tag: null, strayTag: { ...strayTag, code: barcode } };
  }
  if (barcode !== undefined) {
    return { barcode };
  }
  const tag = findFreeTag(job, user, code);
  const isNext = tag.tagLabel === nextTag(job, roll)?.tagLabel;
  return { tag: isNext ? null : tag, strayTag: null };
};

// As `holdCode`, where only a tag will do.
export const holdTypedTag = (job, user, code) => {
  const held = holdCode(job, user, code);
  return held.barcode === undefined
    ? held
    : { tag: findFreeTag(job, user, code) };
};
