const nameDraft = (shipmentId = 'new') => `order/${shipmentId}`;

// `{ before, values }`: the order as its form opened, and as it was left.
export const readOrderDraft = ({ drafts }, shipmentId) =>
  drafts.read(nameDraft(shipmentId));

// A full disk is reported when the order itself is saved.
export const keepOrderDraft = ({ drafts }, shipmentId, draft) =>
  drafts.write(nameDraft(shipmentId), draft).catch(() => {});
