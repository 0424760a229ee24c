const MB = 1024 * 1024;

export const MAX_IMPORT_MEGABYTES = 20;

export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * MB;

export const limits = {
  itemsPerShipment: 2000,
  // Offline phones can each fill a shipment, so a merge has more room.
  itemsAfterMerge: 4000,
  photosPerOwner: 6,
  quantity: 99,
  tagNumber: 999999,
  stickerCodesPerRoll: 4,
  labelsPerPdf: 1000,
  photoLongEdge: 1600,

  // Text, in characters.
  code: 60,
  name: 200,
  address: 400,
  barcode: 500,
  note: 4000,
  strokes: 60000,

  versionsPerField: 50,
  editsPerList: 600,
  idsSeen: 40000,

  changesPerPush: 2000,
  proofsPerPush: 50,
  recordsPerPull: 5000,
  nesting: 16,
  jsonValues: 1000000,
  pushBytes: 48 * MB,
  snapshotBytes: 12 * MB,
  photoBytes: 8 * MB,
  pdfBytes: 400 * MB,
};
