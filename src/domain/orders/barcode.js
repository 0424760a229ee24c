const MARK = 'MI:';

// The id, not the number, since numbers may hold what a barcode cannot.
export const shipmentBarcode = shipment => `${MARK}${shipment.id}`;

// The shipment that a scanned code names: by our own barcode, or by a
// carrier's label that holds its number or its reference.
export const shipmentOfCode = (directory, scanned) => {
  const code = scanned.trim();
  if (code.startsWith(MARK)) {
    const named = directory.get('shipments', code.slice(MARK.length));
    const shipment = directory.get('shipments', named?.joinedInto) ?? named;
    return shipment && !shipment.deleted ? shipment : null;
  }
  if (code === '') {
    return null;
  }
  const byNumber =
    directory.where('shipments', 'number', code)[0] ??
    directory
      .where('shipments', 'isJoined', true)
      .find(({ formerNumbers }) => formerNumbers.includes(code));
  const byReference = directory.where('shipments', 'reference', code);
  return byNumber ?? (byReference.length === 1 ? byReference[0] : null);
};
