import { renameSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { findAimedCode } from '../../../src/device/aim';
import { resizeFile, writePickedFiles } from '../photoFiles';
import { pickerFolder } from './fs';
import { currentPhone, listen, world } from './state';

const mayUseCamera = () =>
  currentPhone().cameraAsked && currentPhone().camera === 'granted';

const nameAsOnAndroid = uri => {
  const from = fileURLToPath(uri);
  const to = join(pickerFolder(), `rn_image_picker_lib_temp_${basename(from)}`);
  renameSync(from, to);
  return pathToFileURL(to).href;
};

async function pick() {
  const { picks } = currentPhone();
  const files = await writePickedFiles(pickerFolder(), picks.shift() ?? 1);
  const uris = Platform.OS === 'android' ? files.map(nameAsOnAndroid) : files;
  // The file is written, but nobody is left to hear of it.
  if (currentPhone().killsBehindCamera) {
    await new Promise(() => {});
  }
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
      throw new Error(
        Platform.OS === 'ios'
          ? "Can't save the image. Check your compression format and your output path"
          : 'write failed: ENOSPC (No space left on device)',
      );
    }
    const longEdge = Math.max(width, height);
    return resizeFile(cache, uri, { longEdge, quality }).catch(() => {
      throw new Error('Unable to load source image from path');
    });
  },
};

const WHOLE_IMAGE = { width: Infinity, height: Infinity };

// It gives one code for each image, however many are in view.
const Camera = props => {
  const { scanBarcode, allowedBarcodeTypes, onReadCode, barcodeFrameSize } =
    props;
  useEffect(
    () =>
      listen(world.cameras, inView => {
        const nativeEvent = findAimedCode(
          inView.filter(code => allowedBarcodeTypes.includes(code.codeFormat)),
          barcodeFrameSize ?? WHOLE_IMAGE,
        );
        if (scanBarcode && nativeEvent && mayUseCamera()) {
          onReadCode({ nativeEvent });
        }
      }),
    [scanBarcode, allowedBarcodeTypes, onReadCode, barcodeFrameSize],
  );
  return <View testID="camera" {...props} />;
};

export const fakeCameraKit = { Camera, CameraType: { Back: 'back' } };
