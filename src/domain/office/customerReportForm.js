import * as v from 'valibot';
import { ruleError } from '../errors/index.js';
import { newId } from '../ids.js';
import { photoEdits } from '../inventory/photos.js';
import { english } from '../language/index.js';
import { deletion } from '../records/edits.js';
import { customerReportFields } from '../records/schemas/customerReports.js';
import { isAdmin } from '../roles.js';

const { reportedOn, reportedBy, itemIds, words } = customerReportFields;

export const createReportFormSchema = today =>
  v.object({
    reportedOn: v.pipe(
      reportedOn,
      v.maxValue(today, english('This day has not come yet')),
    ),
    reportedBy,
    itemIds,
    words,
  });

export const buildBlankReport = (shipment, today) => ({
  reportedOn: today,
  reportedBy: shipment.customerName,
  itemIds: [],
  words: '',
});

const requireAdmin = user => {
  if (!isAdmin(user)) {
    throw ruleError('only_admin');
  }
};

export function buildNewReportEdits(job, user, { photos, ...fields }) {
  requireAdmin(user);
  const id = newId();
  return [
    {
      type: 'customerReports',
      id,
      fields: { ...fields, shipmentId: job.shipment.id },
    },
    ...photoEdits(job, { ownerType: 'customerReport', ownerId: id, photos }),
  ];
}

// The words never change. A report that was logged wrongly is marked, and stays.
export function buildWithdrawalEdits(user, reportId) {
  requireAdmin(user);
  return [deletion('customerReports', reportId)];
}
