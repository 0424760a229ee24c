import { ruleError } from '../../domain/errors/index.js';

// Until a shipment is here whole, a checklist or a document would lack pieces.
export const requireDownloaded = job => {
  if (!job.downloaded) {
    throw ruleError('not_downloaded');
  }
  return job;
};
