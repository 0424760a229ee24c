import { blobAt, createBlobUri } from './blobUris.web';
import { chooseFiles } from './chooseFiles.web';
import { DeviceError } from './DeviceError';

export async function pickPhotos({ source, limit = 1 }) {
  if (limit < 1) {
    return [];
  }
  const files = await chooseFiles({
    accept: 'image/*',
    ...(source === 'camera'
      ? { capture: 'environment' }
      : { multiple: limit > 1 }),
  });
  return files.slice(0, limit).map(createBlobUri);
}

export async function resizePhoto(uri, { longEdge, quality }) {
  const image = await createImageBitmap(blobAt(uri)).catch(error => {
    throw new DeviceError('not_an_image', error);
  });
  const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map(side =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return { uri: createBlobUri(jpeg), width, height };
}
