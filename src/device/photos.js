import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { t } from '../domain/language/index.js';
import { DeviceError } from './DeviceError';
import { requestCamera } from './permissions';
import { storageError } from './storageError';

const pickerErrors = {
  camera_unavailable: 'camera_unavailable',
  permission: 'camera_denied',
};

async function takePhoto() {
  // The picker fails, and does not ask, when the permission is missing.
  const permission = await requestCamera();
  if (permission !== 'granted') {
    throw new DeviceError(`camera_${permission}`);
  }
  return launchCamera({ mediaType: 'photo', saveToPhotos: false });
}

export async function pickPhotos({ source, limit = 1 }) {
  // To the picker, a limit of 0 means no limit.
  if (limit < 1) {
    return [];
  }
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await (source === 'camera'
    ? takePhoto()
    : launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: limit,
        assetRepresentationMode: 'compatible',
      }));
  if (errorCode) {
    throw pickerErrors[errorCode]
      ? new DeviceError(pickerErrors[errorCode])
      : storageError(errorMessage ?? t('The photo could not be added.'));
  }
  // Android's older picker ignores the limit.
  return assets.slice(0, limit).map(asset => asset.uri);
}

// iOS reports a full disk with no more than this.
const CANNOT_SAVE = /^Can't save the image/;

export async function resizePhoto(uri, { longEdge, quality }) {
  const rotation = 0;
  const keepMetadata = false;
  try {
    const photo = await ImageResizer.createResizedImage(
      uri,
      longEdge,
      longEdge,
      'JPEG',
      quality,
      rotation,
      null,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return {
      uri: photo.uri,
      width: Math.round(photo.width),
      height: Math.round(photo.height),
    };
  } catch (failure) {
    const error = CANNOT_SAVE.test(failure?.message)
      ? new DeviceError('disk_full', failure)
      : storageError(failure);
    throw error instanceof DeviceError
      ? error
      : new DeviceError('not_an_image', failure);
  }
}
