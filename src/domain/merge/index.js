export { judgeBatch } from './judgeBatch.js';
export { makeRecord, mergeEdit, putServerRecord } from './lastWriter.js';
export { createLedger } from './ledger.js';
export * from './media.js';
export { replyToBatch } from './pushReply.js';
export * from './requests.js';
export * from './shipmentActions.js';
