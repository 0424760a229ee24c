// React Native and its Hermes supply these. The older, bare VM does not.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

// Loaded before atob exists, the library does not call back into it.
const base64 = { decode: fromBase64, encode: toBase64 };

globalThis.queueMicrotask = task => Promise.resolve().then(task);
globalThis.TextEncoder = TextEncoder;
globalThis.atob = text => latin1toString(base64.decode(text));
globalThis.btoa = text => base64.encode(latin1fromString(text));

for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
