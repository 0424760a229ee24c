const MB = 1024 * 1024;

export const passingLimits = {
  changesPerBatch: 500,
  rollsPerCopy: 100,
  // About eight minutes of frames.
  codeBytes: MB,
  parcelBytes: 32 * MB,
  unpackedBytes: 64 * MB,
  // A larger PDF stays behind, and any phone can reprint it.
  attachmentBytes: 32 * MB,
  fileBytes: 2000 * MB,
};
