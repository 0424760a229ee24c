import sharp from 'sharp';
import { limits } from '../../src/domain/limits.js';
import {
  attachPhoto,
  checkHash,
  photoKey,
} from '../../src/domain/merge/index.js';
import { notFound, ruleError } from '../../src/domain/errors/index.js';
import { orIgnore } from '../storage/database.js';
import { createReader } from '../storage/records.js';
import { transact } from '../storage/transaction.js';
import { sha256 } from './secrets.js';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// The first bytes are checked here, so no other format's decoder ever runs.
const checkJpeg = async bytes => {
  const size =
    bytes.subarray(0, 3).equals(JPEG_START) &&
    (await sharp(bytes)
      .metadata()
      .catch(() => null));
  if (!size) {
    throw ruleError('not_a_jpeg');
  }
  if (Math.max(size.width, size.height) > limits.photoLongEdge) {
    throw ruleError('photo_too_wide', { pixels: limits.photoLongEdge });
  }
};

export const savePhoto = async (backend, user, { id, hash: claim, bytes }) => {
  const { orgId } = user;
  const hash = sha256(bytes);
  checkHash(hash, claim);
  await checkJpeg(bytes);
  const photo = await createReader(backend.db, orgId).get('photos', id);
  checkHash(hash, photo?.hash);
  await backend.media.write(orgId, photoKey(hash), bytes);
  return transact(backend, orgId, async ({ db, ledger }) => {
    // A removed user's photo is out of sight until a record vouches for it.
    await db
      .insertInto('photoUploads')
      .values({ orgId, photoId: id, hash, held: user.removed ? 1 : 0 })
      .onConflict(orIgnore)
      .execute();
    return attachPhoto(ledger, { id, hash });
  });
};

export const photoPath = async ({ db, media }, orgId, id) => {
  const reader = createReader(db, orgId);
  const photo = await reader.get('photos', id);
  const upload = (await reader.uploads([id])).find(({ hash, held }) =>
    photo ? hash === photo.hash : !held,
  );
  if (!upload) {
    throw notFound('photo');
  }
  return media.pathOf(orgId, photoKey(upload.hash));
};
