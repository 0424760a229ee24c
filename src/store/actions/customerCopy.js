import {
  buildLinkPath,
  linkSharedEdits,
  newLinkEdits,
  revokeLinkEdits,
} from '../../domain/documents/customerCopy.js';

export const buildLinkUrl = ({ serverUrl }, link) =>
  serverUrl.replace(/\/$/, '') + buildLinkPath(link);

// Does nothing where the shipment has a link that works.
export const makeCustomerLink = (workspace, shipmentId) =>
  workspace.save(shipmentId, newLinkEdits);

export const noteLinkShared = (workspace, shipmentId) =>
  workspace.save(shipmentId, job => linkSharedEdits(job, workspace.now()));

export const revokeCustomerLinks = (workspace, shipmentId) =>
  workspace.save(shipmentId, job => revokeLinkEdits(job, workspace.user));
