import { createPace } from '../pace.js';
import { attachRecord } from './attachments.js';
import { bundledFonts, loadScriptFonts } from './fonts.js';
import { layOut } from './layOut.js';
import { paintPages } from './paint.js';
import { createTypesetter } from './typesetter.js';

// The shares of the work that are done after laying out and after painting.
const LAID_OUT = 0.15;
const PAINTED = 0.9;

// The benchmark passes another build of pdfkit, and another typesetter.
export const renderWith = async (
  { PDFDocument, toBytes, openTypesetter = createTypesetter },
  {
    document,
    snapshotText,
    signatures = [],
    fonts,
    loadFont = () => null,
    loadPhoto = () => null,
    mark = null,
    draftLanguage,
    onProgress = () => {},
  },
) => {
  const pace = createPace();
  const snapshot = JSON.parse(snapshotText);
  const isDraft = mark === 'draft';
  const own = signatures.filter(({ documentId }) => documentId === document.id);
  if (!isDraft && own.length !== snapshot.signers.length) {
    throw new Error(`Document ${document.id} lacks a signature`);
  }
  const record = {
    document,
    snapshot,
    snapshotText,
    mark,
    draftLanguage,
    signatures: isDraft ? [] : own,
  };

  const doc = new PDFDocument({
    autoFirstPage: false,
    font: null,
    pdfVersion: '1.7',
    lang: 'en',
    info: {
      Title: `${snapshot.title}, ${snapshot.shipment.number}`,
      Author: snapshot.carrier.name,
      Creator: 'Moving Inventory',
      // The clock stays out, so one record always gives the same bytes.
      CreationDate: new Date(document.signedAt ?? snapshot.preparedAt),
    },
  });
  const bytes = toBytes(doc);
  const typesetter = openTypesetter(doc, {
    ...(fonts ?? (await bundledFonts())),
    scripts: await loadScriptFonts(
      [
        snapshotText,
        record.signatures.map(one => [one.signerName, one.relation]),
      ],
      loadFont,
    ),
  });
  await pace.rest();

  const pages = await layOut(record, { typesetter, pace });
  onProgress(LAID_OUT);
  await paintPages(doc, pages, {
    typesetter,
    pace,
    loadPhoto,
    onProgress: done => onProgress(LAID_OUT + done * (PAINTED - LAID_OUT)),
  });
  if (!isDraft) {
    await attachRecord(doc, record, pace);
  }
  doc.end();
  const pdf = await bytes;
  onProgress(1);
  return pdf;
};
