import { strToU8 } from 'fflate';
import { createPace } from '../pace.js';
import { compareText, twoDigits } from '../strings.js';
import { sortByTag } from '../tags/labels.js';
import { changesByItem, hasSnapshots } from './exceptions.js';
import { documentFileName, namePart } from './fileNames.js';
import { itemHistoryCsv } from './itemHistory.js';
import { inSigningOrder } from '../records/signedDocuments.js';
import { createZip } from './zip.js';

// What was deleted before anything was signed was a slip. What was deleted
// later may be on a signed page, so it stays in the file.
const evidenceOf = ({ contents }, documents) => {
  const [firstSignedAt] = documents.map(({ signedAt }) => signedAt).sort();
  const counts = record =>
    Boolean(record) && (!record.deleted || record.updatedAt > firstSignedAt);
  const perTag = new Map();
  const photos = contents
    .everything('photos')
    .sort((a, b) => compareText(a.takenAt + a.id, b.takenAt + b.id))
    .flatMap(photo => {
      const damage =
        photo.ownerType === 'damage' && contents.get('damages', photo.ownerId);
      const item = contents.get(
        'items',
        damage ? damage.itemId : photo.ownerId,
      );
      if (![photo, damage || item, item].every(counts)) {
        return [];
      }
      const tag = namePart(item.tagLabel);
      perTag.set(tag, (perTag.get(tag) ?? 0) + 1);
      const handOff = damage && contents.get('handOffs', damage.handOffId);
      const phase = handOff ? handOff.event : 'origin';
      return {
        photo,
        name: `photos/${tag}_${twoDigits(perTag.get(tag))}_${phase}.jpg`,
      };
    });
  return {
    photos,
    items: sortByTag(contents.everything('items').filter(counts)),
  };
};

const readMe = ({ shipment }, { now, hashes, absent, isCompared }) =>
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
    ...(absent.length > 0
      ? ['', 'Not available when this file was made:', ...absent]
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
  const { photos, items } = evidenceOf(job, documents);
  const written = { documents: 0, photos: 0, absent: [] };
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
    await add(
      'documents',
      `documents/${twoDigits(at + 1)}_${name}`,
      pdf?.bytes,
    );
  }
  const filesByOwner = new Map();
  for (const { photo, name } of photos) {
    await add('photos', name, await readPhoto(photo));
    filesByOwner.set(photo.ownerId, [
      ...(filesByOwner.get(photo.ownerId) ?? []),
      name,
    ]);
  }

  const filesOf = ownerId => filesByOwner.get(ownerId)?.join(' ') ?? '';
  const isCompared = hasSnapshots(job, snapshots);
  const changes = isCompared ? changesByItem(job, snapshots) : new Map();
  const history = await itemHistoryCsv(job, items, { filesOf, changes, pace });
  await zip.add('item-history.csv', strToU8(history), 1);
  const hashes = photos.map(({ photo, name }) => `${photo.hash}  ${name}`);
  await zip.add(
    'README.txt',
    strToU8(readMe(job, { ...written, now, hashes, isCompared })),
    1,
  );
  await zip.end();
  onProgress(1);
  return written;
};
