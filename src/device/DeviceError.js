import { english, t } from '../domain/language/index.js';

const messages = {
  camera_denied: english(
    'Camera access is off. Allow it in Settings, or choose a photo from the gallery.',
  ),
  camera_unavailable: english(
    'No camera is available. Choose a photo from the gallery instead.',
  ),
  disk_full: english(
    'This device is out of storage. Free some space and try again.',
  ),
  font_missing: english(
    'This document needs a font that the browser has not saved yet. Connect once and open it again.',
  ),
  in_use: english(
    'Moving Inventory is open in another tab. Close that tab, then reload this one.',
  ),
  insecure_page: english(
    'Browsers keep data only for secure pages. Open this address with https.',
  ),
  no_mail_app: english(
    'No mail app is set up on this device. Share the link instead.',
  ),
  not_an_image: english('That file is not a photo that this device can read.'),
};

/** A failure whose message is written for the person holding the device. */
export class DeviceError extends Error {
  constructor(code, cause) {
    super(t(messages[code]), { cause });
    this.name = 'DeviceError';
    this.code = code;
  }
}
