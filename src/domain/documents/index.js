export { unprintableCharacters, unprintableNotice } from './characters.js';
export { checkSitting } from './checkSitting.js';
export { exceptionRecords } from './exceptions.js';
export { claimFileName, documentFileName } from './fileNames.js';
export { snapshotPhotos } from './photos.js';
export { parseSigning, sealSitting } from './seal.js';
export {
  hasSignedInventory,
  inSigningOrder,
  lockingDocuments,
} from '../records/signedDocuments.js';
export { contentChanged, draftSitting, prepareSitting } from './sitting.js';
export { signingWarnings } from './warnings.js';
export {
  damageText,
  documentTitle,
  inventorySummary,
  kindNames,
  methodNames,
  methodSummary,
  refusalText,
} from './wording.js';
