// The script of the page that PdfView shows on phones. The worker's code runs
// on the page's own thread, so that the page is one file with nothing to fetch.
import * as worker from 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { showPdf } from './showPdf.web';

globalThis.pdfjsWorker = worker;

const tellApp = message =>
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
const fail = error => tellApp({ error: error.message });

let bytes;

/** PdfView calls this with each part of the file that the page asks for. */
window.receivePdfPart = ({ base64, position, size, labels }) => {
  const part = Uint8Array.from(atob(base64), letter => letter.charCodeAt(0));
  bytes ??= new Uint8Array(size);
  bytes.set(part, position);
  if (position + part.length < size) {
    tellApp({ position: position + part.length });
  } else {
    showPdf(document.body, bytes, labels, fail).catch(fail);
  }
};

tellApp({ position: 0 });
