/* global atob */
import { listScriptFonts } from '../documents/characters.js';
import { scriptFonts } from './scriptFonts.js';

const decodeBase64 = base64 => {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < binary.length; at += 1) {
    bytes[at] = binary.charCodeAt(at);
  }
  return bytes;
};

let loaded;

// `npm install` writes the generated module from src/assets/fonts.
export const bundledFonts = async () => {
  const { regular, bold } = await import('./fonts.generated.js');
  loaded ??= { regular: decodeBase64(regular), bold: decodeBase64(bold) };
  return loaded;
};

// The bytes of the other fonts that a value's texts need, by name.
// `loadFont` reads an entry of `scriptFonts` in its platform's way.
export const loadScriptFonts = async (value, loadFont) => {
  const scripts = {};
  for (const name of listScriptFonts(value)) {
    scripts[name] = await loadFont(scriptFonts[name]);
  }
  return scripts;
};
