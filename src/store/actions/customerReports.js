import {
  buildNewReportEdits,
  buildWithdrawalEdits,
} from '../../domain/office/customerReportForm.js';
import { discardUnsavedPhotos } from './damagePhotos.js';

const draftKey = shipmentId => `customer-report/${shipmentId}`;

export const readReportDraft = ({ drafts }, shipmentId) =>
  drafts.read(draftKey(shipmentId));

export const keepReportDraft = ({ drafts }, shipmentId, values) =>
  drafts.write(draftKey(shipmentId), values);

// Also frees the files of photos that were picked and not saved.
export const dropReportDraft = async (workspace, shipmentId, photoIds) => {
  await keepReportDraft(workspace, shipmentId, null);
  await discardUnsavedPhotos(workspace, shipmentId, photoIds);
};

export const logCustomerReport = (workspace, shipmentId, values) =>
  workspace.save(shipmentId, job =>
    buildNewReportEdits(job, workspace.user, values),
  );

export const withdrawCustomerReport = (workspace, { shipmentId, id }) =>
  workspace.save(shipmentId, () => buildWithdrawalEdits(workspace.user, id));
