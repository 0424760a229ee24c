import { RuleError } from '../../domain/RuleError.js';

// Until a shipment is here whole, a checklist or a document would lack pieces.
export const requireDownloaded = job => {
  if (!job.downloaded) {
    throw new RuleError(
      'not_downloaded',
      'This shipment has not fully reached this phone. Sync, then try again.',
    );
  }
  return job;
};
