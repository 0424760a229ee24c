import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the library fetches its wasm from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });

/** The text of each barcode in the frame that a video shows now. */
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
  return codes.map(code => code.text);
}
