import sharp from 'sharp';
import { limits } from '../../src/domain/limits.js';
import {
  attachPhoto,
  checkHash,
  photoKey,
} from '../../src/domain/merge/index.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { orIgnore } from '../storage/database.js';
import { readFilePart } from '../storage/media.js';
import { createReader } from '../storage/records.js';
import { transact } from '../storage/transaction.js';

// Its cache would keep uploads open after they are moved or removed.
sharp.cache(false);

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// The first bytes are checked here, so no other format's decoder ever runs.
const checkJpeg = async path => {
  const size =
    (await readFilePart(path, 3)).equals(JPEG_START) &&
    (await sharp(path)
      .metadata()
      .catch(() => null));
  if (!size) {
    throw ruleError('not_a_jpeg');
  }
  if (Math.max(size.width, size.height) > limits.photoLongEdge) {
    throw ruleError('photo_too_wide', { pixels: limits.photoLongEdge });
  }
};

// `chunks` is a stream, or a list of buffers.
export const savePhoto = async (backend, user, { id, hash: claim, chunks }) => {
  const { orgId } = user;
  const hash = await backend.media.receive(orgId, chunks, async file => {
    checkHash(file.hash, claim);
    await checkJpeg(file.path);
    const photo = await createReader(backend.db, orgId).get('photos', id);
    checkHash(file.hash, photo?.hash);
    await file.keepAs(photoKey(file.hash));
    return file.hash;
  });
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
