import { useEffect } from 'react';
import { View } from 'react-native';
import { resizeFile, writePickedFiles } from '../photoFiles';
import { pickerFolder } from './fs';
import { currentPhone, listen, world } from './state';

const mayUseCamera = () =>
  currentPhone().cameraAsked && currentPhone().camera === 'granted';

async function pick() {
  const { picks } = currentPhone();
  const uris = await writePickedFiles(pickerFolder(), picks.shift() ?? 1);
  return uris.length === 0
    ? { didCancel: true }
    : { assets: uris.map(uri => ({ uri, type: 'image/jpeg' })) };
}

export const fakeImagePicker = {
  async launchCamera() {
    if (currentPhone().camera === 'unavailable') {
      return { errorCode: 'camera_unavailable' };
    }
    return mayUseCamera()
      ? pick()
      : { errorCode: 'others', errorMessage: 'Camera permission is needed' };
  },
  // Like Android's older picker, it does not hold to selectionLimit.
  launchImageLibrary: pick,
};

export const fakeImageResizer = {
  async createResizedImage(uri, width, height, _format, quality) {
    const { cache, diskFull } = currentPhone();
    if (diskFull) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    const longEdge = Math.max(width, height);
    return resizeFile(cache, uri, { longEdge, quality }).catch(() => {
      throw new Error('Unable to load source image from path');
    });
  },
};

const Camera = props => {
  const { scanBarcode, allowedBarcodeTypes, onReadCode } = props;
  useEffect(
    () =>
      listen(world.cameras, nativeEvent => {
        const wanted = allowedBarcodeTypes.includes(nativeEvent.codeFormat);
        if (scanBarcode && wanted && mayUseCamera()) {
          onReadCode({ nativeEvent });
        }
      }),
    [scanBarcode, allowedBarcodeTypes, onReadCode],
  );
  return <View testID="camera" {...props} />;
};

export const fakeCameraKit = { Camera, CameraType: { Back: 'back' } };
