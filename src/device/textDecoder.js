import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// pdfkit decodes ASCII and UTF-16 font tables, and Hermes has no TextDecoder.
globalThis.TextDecoder = TextDecoder;
