export const commonPhrases = {
  'kind.inventory': ['Inventory', 'Inventario'],
  'kind.exception': ['Exception report', 'Informe de excepciones'],
  'kind.handoff_receipt': ['Hand-off receipt', 'Recibo de custodia'],
  titleWithSubject: ['{kind}: {subject}', '{kind}: {subject}'],
  changesSubject: ['Changes after signing', 'Cambios posteriores a la firma'],
  changesOnly: ['Changes', 'Cambios'],
  unsignedSubject: ['{subject} not signed', '{subject} sin firmar'],

  dotNumber: ['USDOT {number}', 'USDOT {number}'],
  noDotNumber: ['USDOT number not given', 'Número USDOT no indicado'],
  customer: ['Customer', 'Cliente'],
  carrier: ['Carrier', 'Transportista'],
  shipmentNumber: ['Shipment number', 'Número de envío'],
  reference: ['Reference {reference}', 'Referencia {reference}'],
  moveDate: ['Move date', 'Fecha de mudanza'],
  origin: ['Origin', 'Origen'],
  destination: ['Destination', 'Destino'],

  months: [
    'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    'ene feb mar abr may jun jul ago sep oct nov dic',
  ],
  yes: ['Yes', 'Sí'],
  no: ['No', 'No'],
  none: ['None', 'Ninguno'],
  nothing: ['Nothing', 'Nada'],
  withAside: ['{text} ({aside})', '{text} ({aside})'],

  remarks: ['Remarks', 'Observaciones'],
  noRemarks: ['No remarks were made.', 'No se hicieron observaciones.'],
  remarkAuthor: ['By', 'Autor'],
  remarkSubject: ['About', 'Sobre'],
  remarkText: ['In their own words', 'En sus propias palabras'],
  generalRemark: ['General', 'General'],
  remarkBy: ['Remark by {author}:', 'Observación de {author}:'],
  remarkedItemDeleted: [
    'Since deleted from the inventory',
    'Ya eliminado del inventario',
  ],

  photos: ['Photos', 'Fotos'],
  photoNumbers: ['Photos {numbers}', 'Fotos {numbers}'],
  photoNumbers_one: ['Photo {numbers}', 'Foto {numbers}'],
  photoTitle: ['Photo {number} · {tag} {name}', 'Foto {number} · {tag} {name}'],
  'photoSource.camera': ['Taken {time}', 'Tomada el {time}'],
  'photoSource.gallery': ['From the gallery {time}', 'De la galería, {time}'],
  photoUnseen: [
    'This photo was not on the signing phone, so the signers did not see it.',
    'Esta foto no estaba en el teléfono al firmar, así que los firmantes no la vieron.',
  ],

  'banner.training': [
    'TRAINING · NOT A REAL MOVE',
    'PRÁCTICA · NO ES UNA MUDANZA REAL',
  ],
  'banner.draft': ['DRAFT · NOT SIGNED', 'BORRADOR · SIN FIRMAR'],
  'banner.reprint': ['REPRINT FROM THE SIGNED RECORD', 'REIMPRESIÓN'],
  pageNumber: ['Page {page} of {pages}', 'Página {page} de {pages}'],
  identity: [
    'Document {id} · SHA-256 {hash}',
    'Documento {id} · SHA-256 {hash}',
  ],
};
