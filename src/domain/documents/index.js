export { unprintableCharacters, unprintableNotice } from './characters.js';
export { checkSitting } from './checkSitting.js';
export { exceptionRecords } from './exceptions.js';
export { claimFileName, documentFileName } from './fileNames.js';
export { snapshotPhotos } from './photos.js';
export { canReplaceInventory } from './plans.js';
export { parseSigning, sealSitting } from './seal.js';
export {
  hasSignedInventory,
  inSigningOrder,
  lockingDocuments,
} from '../records/signedDocuments.js';
export { contentChanged, draftSitting, prepareSitting } from './sitting.js';
export { signingWarnings } from './warnings.js';
export { documentTitle, kindNames, translateTitle } from './titles.js';
export { refusalText } from './wording.js';
