import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the library fetches its wasm from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });

/** Each barcode that a video shows now, with its place from the middle. */
export async function readFrame(video) {
  const { videoWidth: width, videoHeight: height } = video;
  if (width === 0) {
    return [];
  }
  Object.assign(canvas, { width, height });
  context.drawImage(video, 0, 0);
  const codes = await readBarcodes(context.getImageData(0, 0, width, height), {
    formats: ['Code128', 'Code39', 'QRCode', 'EAN13', 'EAN8'],
    textMode: 'Plain',
  });
  // The video covers its box, so its edges may be out of sight.
  const scale = Math.max(
    video.clientWidth / width,
    video.clientHeight / height,
  );
  return codes.map(({ text, position: { topLeft, bottomRight } }) => ({
    text,
    x: ((topLeft.x + bottomRight.x - width) / 2) * scale,
    y: ((topLeft.y + bottomRight.y - height) / 2) * scale,
  }));
}
