import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { strToU8 } from 'fflate';
import * as v from 'valibot';
import { ruleError } from '../errors/index.js';
import { derivedId } from '../ids.js';
import { hexHash, id } from '../records/fields.js';
import {
  compressJson,
  decompressJson,
  joinBytes,
  packParts,
  readNumber,
  unpackParts,
  writeNumber,
} from './bytes.js';
import { choosePeriod, decrypt, encrypt } from './carrierKeys.js';
import { passingLimits } from './limits.js';

// A parcel is all that one phone passes of one shipment, encrypted:
//   { shipmentId, proofs, copies, snapshots, attachments }
// Its label stays readable, so that a phone can say why it cannot open one.

const MARK = strToU8('MIW');
const VERSION = 1;
const CARRIER_AT = 4;
const PERIOD_AT = 8;

export const LABEL_BYTES = 12;

const contentsSchema = v.object({
  appVersion: v.nullish(v.string()),
  // False if the giver shows downloaded work that it cannot vouch for.
  isWhole: v.boolean(),
  shipmentId: id,
  certificates: v.array(v.string()),
  snapshots: v.record(hexHash, v.string()),
  attachments: v.array(
    v.object({
      kind: v.picklist(['photo', 'pdf']),
      id,
      size: v.pipe(
        v.number(),
        v.integer(),
        v.minValue(0),
        v.maxValue(passingLimits.attachmentBytes),
      ),
    }),
  ),
});

const numberCarrier = orgId => parseInt(derivedId(orgId).slice(0, 8), 16);

export const buildLabel = ({ orgId, carrierKeys }, now) =>
  joinBytes([
    MARK,
    Uint8Array.of(VERSION),
    writeNumber(numberCarrier(orgId)),
    writeNumber(choosePeriod(carrierKeys, now)),
  ]);

// The key for what bears this label.
export const findKey = ({ orgId, carrierKeys }, label) => {
  if (MARK.some((byte, at) => label[at] !== byte)) {
    throw ruleError('passing_not_work');
  }
  if (label[MARK.length] > VERSION) {
    throw ruleError('passing_newer');
  }
  if (readNumber(label, CARRIER_AT) !== numberCarrier(orgId)) {
    throw ruleError('passing_foreign');
  }
  const key = carrierKeys[readNumber(label, PERIOD_AT)];
  if (!key) {
    throw ruleError('passing_key_missing');
  }
  return key;
};

export const sealParcel = (keys, label, { proofs, copies, ...rest }) => {
  const certificates = proofs.map(proof => proof.certificate);
  // Statements are compressed already.
  const statements = [...proofs.map(proof => proof.batch), ...copies];
  const bytes = packParts([
    compressJson({ attachments: [], ...rest, certificates }),
    ...statements.map(statement => fromBase64(statement)),
  ]);
  if (bytes.length > passingLimits.parcelBytes) {
    throw ruleError('passing_too_large');
  }
  return encrypt(findKey(keys, label), label, bytes);
};

export const openParcel = (keys, label, sealed) => {
  const [first = new Uint8Array(), ...parts] = unpackParts(
    decrypt(findKey(keys, label), label, sealed),
  );
  const contents = decompressJson(first);
  if (
    !v.is(contentsSchema, contents) ||
    contents.certificates.length > parts.length
  ) {
    throw ruleError('passing_damaged');
  }
  const { certificates, ...rest } = contents;
  const statements = parts.map(part => toBase64(part));
  return {
    ...rest,
    proofs: certificates.map((certificate, at) => ({
      certificate,
      batch: statements[at],
    })),
    copies: statements.slice(certificates.length),
  };
};
