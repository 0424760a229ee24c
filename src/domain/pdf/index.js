// The size at which `loadPhoto` should give photos: about 270 dots an inch.
export const printPhoto = { longEdge: 640, quality: 65 };

// pdfkit and the fonts take a while to load, so they wait until first use.
export const renderPdf = async options => {
  const { default: PDFDocument } = await import('pdfkit');
  const { toBytes } = await import('pdfkit/output');
  const { renderWith } = await import('./render.js');
  return renderWith({ PDFDocument, toBytes }, options);
};
