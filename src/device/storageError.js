import { t } from '../domain/language/index.js';
import { DeviceError } from './DeviceError.js';

const OUT_OF_SPACE = /disk is full|ENOSPC|QuotaExceeded/;

/** Turns whatever a storage library rejects with into an Error. */
export function storageError(failure) {
  const message = failure?.message ?? String(failure ?? t('Storage failed.'));
  if (OUT_OF_SPACE.test(`${failure?.name} ${message}`)) {
    return new DeviceError('disk_full', failure);
  }
  return failure instanceof Error ? failure : new Error(message);
}
