import * as FS from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import { createPace } from '../domain/pace.js';

// A multiple of four, so that each slice decodes by itself.
const SLICE = 256 * 1024;

/** The bytes of one of the PDF's `scriptFonts`, which ship as the app's assets. */
export async function readFont({ fileName }) {
  const base64 = await (Platform.OS === 'android'
    ? FS.readFileAssets(`fonts/${fileName}`, 'base64')
    : FS.readFile(`${FS.MainBundlePath}/${fileName}`, 'base64'));
  // The largest is 10 MB, which decoded at once would freeze the screen.
  const pace = createPace();
  const bytes = new Uint8Array((base64.length / 4) * 3);
  let length = 0;
  for (let at = 0; at < base64.length; at += SLICE) {
    const slice = fromBase64(base64.slice(at, at + SLICE));
    bytes.set(slice, length);
    length += slice.length;
    await pace.rest();
  }
  return bytes.subarray(0, length);
}
