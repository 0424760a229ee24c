import { strToU8 } from 'fflate';
import { crewName } from '../custody/parties.js';
import { createPace } from '../pace.js';
import { twoDigits } from '../strings.js';
import { buildCustomerReportFiles } from './customerReports.js';
import { listEvidence } from './evidence.js';
import { changesByItem, hasSnapshots } from './exceptions.js';
import { documentFileName } from './fileNames.js';
import { inEnglish } from './inEnglish.js';
import { itemHistoryCsv } from './itemHistory.js';
import { listSignedRemarksByItem } from './remarks.js';
import { inSigningOrder } from '../records/signedDocuments.js';
import { createZip } from './zip.js';

// Anyone can name a colleague as a signer, so the file says whose account it was.
const describeOrigin = (job, document, name) => [
  name,
  `  Signing time given: ${document.signedAt}`,
  `  Signed on the phone of: ${crewName(job, document.createdBy)}`,
  ...(document.receivedAt
    ? [
        `  Sent by the account of: ${crewName(job, document.sentBy)}`,
        `  Reached the server: ${document.receivedAt}`,
      ]
    : ['  No arrival at the server is recorded.']),
  ...(document.signedInFuture
    ? ['  WARNING: the signing time is later than its arrival.']
    : []),
];

const readMe = (
  { shipment },
  { now, hashes, absent, isCompared, origins, reported },
) =>
  [
    `Claim file for shipment ${shipment.number}, ${shipment.customerName}`,
    ...(shipment.source === 'training' ? ['TRAINING. Not a real move.'] : []),
    `Made ${now}. This file is evidence, and not itself a claim.`,
    '',
    'documents/        The signed PDFs, in the order of signing.',
    'photos/           Full-size photos, named by tag.',
    'item-history.csv  Each item as it reads today, with every check and damage.',
    '                  Where it differs from a PDF, the PDF is what was signed.',
    ...(isCompared
      ? []
      : [
          '                  The signed records were not at hand, so it lacks their earlier wording.',
        ]),
    ...(reported
      ? [
          'reported-after-delivery/',
          '                  What the customer said later, with their photos. It is their',
          '                  word as the office logged it: no finding of the crew, and unsigned.',
        ]
      : []),
    ...(absent.length > 0
      ? ['', 'Not available when this file was made:', ...absent]
      : []),
    ...(origins.length > 0
      ? ['', 'Where each document came from:', ...origins]
      : []),
    '',
    'The SHA-256 recorded for each photo when it was saved:',
    ...hashes,
    '',
  ].join('\r\n');

// Streams a shipment's PDFs, photos and item history to `write` as one zip.
export const writeClaimFile = async (
  job,
  { readPdf, readPhoto, write, now, snapshots = {}, onProgress = () => {} },
) => {
  const pace = createPace();
  const zip = createZip({ write, pace, now });
  const documents = inSigningOrder(job.contents.all('documents'));
  const { photos: crewPhotos, items } = inEnglish(() =>
    listEvidence(job, documents, snapshots),
  );
  const reported = inEnglish(() => buildCustomerReportFiles(job));
  const photos = [...crewPhotos, ...(reported?.photos ?? [])];
  const written = { documents: 0, photos: 0, absent: [] };
  const origins = [];
  let done = 0;

  const add = async (kind, name, bytes) => {
    if (bytes) {
      await zip.add(name, bytes);
      written[kind] += 1;
    } else {
      written.absent.push(name);
    }
    done += 1;
    onProgress(done / (documents.length + photos.length + 1));
  };

  for (const [at, document] of documents.entries()) {
    const pdf = await readPdf(document);
    const name = documentFileName(
      job.shipment,
      document,
      pdf?.reprint ? 'reprint' : null,
    );
    const path = `documents/${twoDigits(at + 1)}_${name}`;
    await add('documents', path, pdf?.bytes);
    origins.push(...inEnglish(() => describeOrigin(job, document, path)));
  }
  const filesByOwner = new Map();
  for (const { photo, name, isLate } of photos) {
    await add('photos', name, await readPhoto(photo));
    if (!isLate) {
      filesByOwner.set(photo.ownerId, [
        ...(filesByOwner.get(photo.ownerId) ?? []),
        name,
      ]);
    }
  }

  const listFileNames = ownerId => filesByOwner.get(ownerId)?.join(' ') ?? '';
  const isCompared = hasSnapshots(job, snapshots);
  const changes = isCompared
    ? inEnglish(() => changesByItem(job, snapshots))
    : new Map();
  const remarks = listSignedRemarksByItem(job, snapshots);
  const history = await itemHistoryCsv(job, items, {
    listFileNames,
    changes,
    remarks,
    pace,
  });
  await zip.add('item-history.csv', strToU8(history), 1);
  if (reported) {
    await zip.add(reported.table.name, strToU8(reported.table.text), 1);
  }
  const hashes = photos.map(({ photo, name }) => `${photo.hash}  ${name}`);
  await zip.add(
    'README.txt',
    strToU8(
      readMe(job, { ...written, now, hashes, isCompared, origins, reported }),
    ),
    1,
  );
  await zip.end();
  onProgress(1);
  return written;
};
