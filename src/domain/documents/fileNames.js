// Keeps letters of every script, and nothing that a path, a shell or a header
// could act on.
export const namePart = text =>
  Array.from(
    text
      .normalize('NFC')
      .replace(/['’]/g, '')
      .replace(/[^0-9A-Za-z\u00c0-\u1fff\u3040-\ud7a3]+/g, '-'),
  )
    .slice(0, 40)
    .join('')
    .replace(/^-|-$/g, '');

const joinFileName = (shipment, ...parts) =>
  [
    shipment.source === 'training' ? 'TRAINING' : '',
    shipment.number,
    shipment.customerName,
    ...parts,
  ]
    .map(namePart)
    .filter(Boolean)
    .join('_');

// "AB-204471_Maria-Schmidt_Hand-off-receipt-delivery_7f3a.pdf". The start of
// the id tells two transfers apart.
export const documentFileName = (shipment, document, mark = null) =>
  `${joinFileName(shipment, document.title, document.id.slice(0, 4), mark ?? '')}.pdf`;

export const claimFileName = shipment =>
  `${joinFileName(shipment, 'claim file')}.zip`;
