// Packs pdf.js and the viewer into the one offline page that phones show.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const folder = new URL('../src/device/pdfPreview/', import.meta.url);

const [{ output }] = await build({
  configFile: false,
  publicDir: false,
  logLevel: 'error',
  define: { 'import.meta.url': 'location.href' },
  build: {
    write: false,
    target: ['chrome87', 'safari15'],
    lib: {
      entry: fileURLToPath(new URL('inWebView.web.js', folder)),
      formats: ['iife'],
      name: 'preview',
    },
  },
});

const script = output[0].code
  .replace(/<(?=\/script|!--)/gi, '\\x3c')
  // One wide character would make Hermes store the whole page in UTF-16.
  .replace(
    /[\u0080-\uffff]/g,
    letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; img-src data: blob:">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Document</title>
<body style="margin:0"><script>${script}</script></body>
</html>`;

await writeFile(
  new URL('page.generated.js', folder),
  `export default ${JSON.stringify(page)};\n`,
);
