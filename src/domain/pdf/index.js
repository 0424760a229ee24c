// pdfkit and the fonts take a while to load, so they wait until first use.
export const loadRenderer = async () => {
  const { default: PDFDocument } = await import('pdfkit');
  const { toBytes } = await import('pdfkit/output');
  const { renderWith } = await import('./render.js');
  await (await import('./fonts.js')).bundledFonts();
  return options => renderWith({ PDFDocument, toBytes }, options);
};

// `loadPhoto(photo, size)` gives a JPEG in one of the `printSizes`, or null.
// `loadFont(font)` gives the bytes of one of the `scriptFonts`.
export const renderPdf = async options => (await loadRenderer())(options);

// A roll's stickers as a PDF: see `drawLabels`.
export const renderLabels = async options => {
  const { default: PDFDocument } = await import('pdfkit');
  const { toBytes } = await import('pdfkit/output');
  const { drawLabels } = await import('./labels.js');
  return drawLabels({ PDFDocument, toBytes }, options);
};
