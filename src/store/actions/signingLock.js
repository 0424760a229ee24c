// While a signer holds the phone, the app starts on their paperwork and nowhere
// else. The lock is the parameters of the Signing screen.
export const SIGNING_LOCK = 'signingLock';

export const holdSigningLock = (workspace, target) =>
  workspace.drafts.write(SIGNING_LOCK, target);

export const releaseSigningLock = workspace =>
  workspace.drafts.write(SIGNING_LOCK, null);

export const readSigningLock = async workspace => {
  const target = await workspace.drafts.read(SIGNING_LOCK);
  if (!target) {
    return null;
  }
  const { shipment } = await workspace.loadJob(target.shipmentId);
  return shipment && !shipment.deleted ? target : null;
};
