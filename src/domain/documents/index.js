export { sealHashOf } from './canonical.js';
export { unprintableCharacters, unprintableNotice } from './characters.js';
export { checkSitting, readSnapshot } from './checkSitting.js';
export {
  exceptionRecords,
  inSigningOrder,
  lockingDocuments,
} from './exceptions.js';
export { claimFileName, documentFileName } from './fileNames.js';
export { snapshotPhotos } from './photos.js';
export { hasSignedInventory } from './plans.js';
export { parseSigning, sealSitting } from './seal.js';
export { contentChanged, draftSitting, prepareSitting } from './sitting.js';
export { hasInk, signatureBox } from './strokes.js';
export { signingWarnings } from './warnings.js';
export {
  consent,
  damageText,
  inventorySummary,
  kindNames,
  methodNames,
  methodSummary,
  refusalText,
  roleNames,
  rollName,
} from './wording.js';
