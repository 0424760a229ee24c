import { diskReserves } from '../config/index.js';
import { photoPath } from '../db/paths.js';
import { ruleError } from '../domain/errors/index.js';
import { isJobInHand } from '../domain/orders/keeping.js';
import { rethrowUnlessOwnFault } from './faults.js';
import {
  fileKinds,
  isDue,
  LONGEST_WAIT,
  retryLater,
  retryWaits,
} from './fileKinds.js';

const ON_SERVER = ['wanted', 'previewed', 'fetched', 'uploaded'];

export const isOnServer = file => ON_SERVER.includes(file?.state);

// The user's own work must always find room.
export const requireRoom = async ({ folder }) => {
  if ((await folder.freeBytes()) < diskReserves.asked) {
    throw ruleError('no_room_to_download');
  }
};

// Fetches a whole photo or PDF to `path`, and checks it against its record.
export const fetchChecked = async (link, file, path) => {
  const { api, folder } = link;
  await requireRoom(link);
  await folder.writeBytes(
    path,
    await api[fileKinds[file.kind].download](file.id),
  );
  if ((await folder.hash(path)) !== file.hash) {
    await folder.remove(path);
    throw ruleError('file_arrived_damaged');
  }
};

export const downloadFile = async (link, file) => {
  await fetchChecked(link, file, fileKinds[file.kind].locate(file.id));
  await link.replica.media.update({ ...file, state: 'fetched', attempts: 0 });
};

// A small copy has no hash, and a Wi-Fi sign-in page answers 200 too.
const isWholeJpeg = bytes =>
  bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[bytes.length - 1] === 0xd9;

// Enough for thumbnails, check-off and printing, at a twentieth of the size.
export const downloadSmallPhoto = async (link, file) => {
  const { api, folder, replica } = link;
  await requireRoom(link);
  const bytes = await api.downloadPhoto(file.id, 'print');
  if (!isWholeJpeg(bytes)) {
    throw ruleError('file_arrived_damaged');
  }
  await folder.writeBytes(photoPath(file.id, 'print'), bytes);
  await replica.media.notePreviewed(file.id);
};

const tryDownload = async (link, file) => {
  try {
    // A full photo that is here and yet wanted is damaged, so it is replaced.
    const isSmall =
      file.kind === 'photo' && !(await link.folder.exists(photoPath(file.id)));
    await (isSmall ? downloadSmallPhoto : downloadFile)(link, file);
  } catch (error) {
    await rethrowUnlessOwnFault(link, error);
    await retryLater(link, file, retryWaits[file.attempts] ?? LONGEST_WAIT);
  }
};

// Opening a check-off that a colleague began is enough to need its photos.
const needsFiles = ({ replica, userId }, shipmentId) => {
  const shipment = replica.directory.get('shipments', shipmentId);
  const holding = replica.holdings.get(shipmentId);
  const handOffs =
    replica.loadedJob(shipmentId)?.contents.all('handOffs') ?? [];
  const isWorkedOn =
    holding?.isWorkedOn || handOffs.some(({ state }) => state === 'open');
  return shipment && isJobInHand(shipment, { isWorkedOn }, userId);
};

// Unasked, a phone fetches only the signed PDFs and small photos of the jobs
// in hand. The shipment that it took on last comes first.
export const downloadFiles = async link => {
  const { replica, folder } = link;
  const ids = replica.holdings.ids().filter(id => needsFiles(link, id));
  const wanted = (await replica.media.listWanted(ids)).filter(file =>
    isDue(link, file),
  );
  const ofKind = kind => wanted.filter(file => file.kind === kind).reverse();
  for (const file of [...ofKind('photo'), ...ofKind('pdf')]) {
    if ((await folder.freeBytes()) < diskReserves.unasked) {
      return;
    }
    await tryDownload(link, file);
  }
};
