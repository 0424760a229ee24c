import * as v from 'valibot';
import { t } from '../domain/language/index.js';
import { recordTypes } from '../domain/records/types.js';

const isRecord = record => typeof record?.id === 'string';

const isResult = result =>
  isRecord(result) && typeof result.status === 'number';

// A schema for each of thousands of entries would copy them all.
const checkedList = isEntry =>
  v.custom(list => Array.isArray(list) && list.every(isEntry));

const records = v.optional(checkedList(isRecord));

const common = {
  epoch: v.string(),
  serverTime: v.number(),
  ...Object.fromEntries(recordTypes.map(type => [type, records])),
};

// A hotel's sign-in page answers 200 too, so every reply is checked.
const checker = schema => reply => {
  if (!v.is(schema, reply)) {
    throw new Error(
      t(
        'The server’s answer made no sense. This network may need a sign-in of its own.',
      ),
    );
  }
  return reply;
};

export const checkPage = checker(
  v.object({ ...common, cursor: v.number(), more: v.boolean() }),
);

export const checkRecords = checker(v.object(common));

export const checkPushReply = checker(
  v.object({
    ...common,
    results: checkedList(isResult),
  }),
);

export const checkFoundItems = checker(
  v.object({ found: checkedList(found => isRecord(found?.item)) }),
);

export const checkHandInReply = checker(v.object({ kept: v.number() }));

export const checkUploadReply = checker(
  v.union([
    v.object({ remoteKey: v.string() }),
    v.object({ pdfKey: v.string() }),
  ]),
);
