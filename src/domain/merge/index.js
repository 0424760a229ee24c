export { applyChange, holdsChange, mergeCopies } from './applyChange.js';
export { judgeBatch } from './judgeBatch.js';
export { makeRecord, mergeEdit, putServerRecord } from './writes.js';
export { createLedger } from './ledger.js';
export * from './media.js';
export { replyToBatch } from './pushReply.js';
export * from './requests.js';
export * from './shipmentActions.js';
