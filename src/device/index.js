import { appVersion } from './appInfo';
import { openFolder } from './files';
import { readFont } from './fonts';
import { readSecret, removeSecret, writeSecret } from './keystore';
import { pickPhotos, resizePhoto } from './photos';
import {
  discardOldPickedPhotos,
  discardPickedPhoto,
  findAbandonedPhoto,
} from './pickedPhotos';
import { readSetting, removeSetting, writeSetting } from './settings';
import { deleteDatabase, openDatabase } from './sqlite';

/** Passed to storage, sync and actions, so that they also run under Node. */
export const device = {
  openDatabase,
  deleteDatabase,
  openFolder,
  pickPhotos,
  resizePhoto,
  findAbandonedPhoto,
  discardPickedPhoto,
  discardOldPickedPhotos,
  readFont,
  readSecret,
  writeSecret,
  removeSecret,
  readSetting,
  writeSetting,
  removeSetting,
  appVersion,
};
