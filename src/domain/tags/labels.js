import { compareText } from '../strings.js';
import { cleanCode } from './codes.js';

const TAG = /^([A-Z]{0,3})[\s._#-]*0*(\d{1,6})$/;
const LONGEST_TYPED_TAG = 24;

export const formatTag = (roll, tagNo) => `${roll.prefix}${tagNo}`;

// "b5", "B 005" and "B-5" all give B5. Any other text gives null.
export const parseTag = text => {
  const typed = cleanCode(text);
  const match =
    typed.length <= LONGEST_TYPED_TAG && TAG.exec(typed.toUpperCase());
  if (!match) {
    return null;
  }
  const tag = { prefix: match[1], tagNo: Number(match[2]) };
  return { ...tag, tagLabel: formatTag(tag, tag.tagNo) };
};

// By prefix, then by number, so that B9 comes before B10.
export const sortByTag = records =>
  records
    .map(record => ({
      record,
      prefix: record.tagLabel.slice(0, -String(record.tagNo).length),
    }))
    .sort(
      (a, b) =>
        compareText(a.prefix, b.prefix) ||
        a.record.tagNo - b.record.tagNo ||
        compareText(a.record.id, b.record.id),
    )
    .map(({ record }) => record);

export const runLabel = (roll, { firstNo, lastNo }) =>
  firstNo === lastNo
    ? formatTag(roll, firstNo)
    : `${formatTag(roll, firstNo)}–${formatTag(roll, lastNo)}`;

export const runLength = ({ firstNo, lastNo }) => lastNo - firstNo + 1;
