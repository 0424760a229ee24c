import { ruleError } from '../errors/index.js';
import { joinBytes, NUMBER_BYTES, readNumber, writeNumber } from './bytes.js';
import { decrypt, encrypt, ENCRYPTION_OVERHEAD } from './carrierKeys.js';
import { sumBy } from '../collections.js';
import { passingLimits } from './limits.js';
import { findKey, LABEL_BYTES, openParcel, sealParcel } from './parcels.js';

// A file is a label, a parcel, and then each photo and PDF that the parcel
// lists. They are encrypted one by one, so the file is never whole in memory.

const HEADING_BYTES = LABEL_BYTES + NUMBER_BYTES;

export const PARCEL_FILE_ENDING = 'miwork';

const measureAttachment = ({ size }) => size + ENCRYPTION_OVERHEAD;

export const writeParcelFile = async (keys, label, parcel, { read, write }) => {
  const sealed = sealParcel(keys, label, parcel);
  const size = sealed.length + sumBy(parcel.attachments, measureAttachment);
  if (HEADING_BYTES + size > passingLimits.fileBytes) {
    throw ruleError('passing_too_large');
  }
  await write(joinBytes([label, writeNumber(sealed.length), sealed]));
  for (const attachment of parcel.attachments) {
    await write(encrypt(findKey(keys, label), label, await read(attachment)));
  }
};

// `file` is `{ size, read(at, length) }`. Each attachment gains a `read()`.
export const openParcelFile = async (keys, file) => {
  if (file.size < HEADING_BYTES) {
    throw ruleError('passing_not_work');
  }
  const heading = await file.read(0, HEADING_BYTES);
  const label = heading.slice(0, LABEL_BYTES);
  const key = findKey(keys, label);
  if (file.size > passingLimits.fileBytes) {
    throw ruleError('passing_too_large');
  }
  const sealedSize = readNumber(heading, LABEL_BYTES);
  let end = HEADING_BYTES + sealedSize;
  if (sealedSize === 0 || end > file.size) {
    throw ruleError('passing_damaged');
  }
  if (sealedSize > passingLimits.parcelBytes + ENCRYPTION_OVERHEAD) {
    throw ruleError('passing_too_large');
  }
  const sealed = await file.read(HEADING_BYTES, sealedSize);
  const parcel = openParcel(keys, label, sealed);
  const attachments = parcel.attachments.map(attachment => {
    const [at, length] = [end, measureAttachment(attachment)];
    end += length;
    const read = async () => decrypt(key, label, await file.read(at, length));
    return { ...attachment, read };
  });
  if (end !== file.size) {
    throw ruleError('passing_damaged');
  }
  return { ...parcel, attachments };
};
