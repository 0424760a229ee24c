import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { encode } from 'uqr';
import { DAY } from '../../../src/domain/durations.js';
import { joinBytes } from '../../../src/domain/passing/bytes.js';
import {
  createFrameReader,
  createFrameSource,
} from '../../../src/domain/passing/frames.js';
import { issueKeys } from '../../../src/domain/passing/issuing.js';
import {
  openParcelFile,
  writeParcelFile,
} from '../../../src/domain/passing/parcelFiles.js';
import {
  buildLabel,
  openParcel,
  sealParcel,
} from '../../../src/domain/passing/parcels.js';
import {
  createProofReader,
  readCopy,
  signBatch,
} from '../../../src/domain/passing/proofs.js';
import {
  createSecretKey,
  derivePublicKey,
} from '../../../src/domain/passing/statements.js';

const NOW = Date.parse('2027-01-06T09:00:00Z');
const serverSecret = createSecretKey();

const keysFor = (userId, orgId = 'alder', now = NOW) => {
  const secretKey = createSecretKey();
  const user = { id: userId, orgId, name: userId, role: 'packer' };
  const phoneKey = derivePublicKey(secretKey);
  const issued = issueKeys(serverSecret, user, { phoneKey, now });
  return { ...issued, secretKey, orgId };
};

const [ana, ben] = [keysFor('ana'), keysFor('ben')];
const stranger = keysFor('ana', 'birch');
const batch = {
  userId: 'ana',
  shipmentId: 'job',
  signedAt: new Date(NOW).toISOString(),
  changes: [{ id: 'one', fields: { name: 'Nguyễn’s sofa' } }],
};
const parcel = {
  shipmentId: 'job',
  appVersion: '0.3.0',
  isWhole: true,
  proofs: [signBatch(ana, batch)],
  copies: [],
  snapshots: {},
  attachments: [],
};
const label = buildLabel(ana, NOW);

const problemIn = async work => {
  try {
    await work();
  } catch (error) {
    return error.problem ?? error;
  }
  return 'none';
};

const seeded = seed => () => (seed = (seed * 48271) % 2147483647) / 2147483647;

describe('a proof', () => {
  const read = createProofReader(ben.serverKey);

  test('gives the batch and its author', () => {
    expect(read(parcel.proofs[0])).toMatchObject({
      ...batch,
      author: { userId: 'ana', role: 'packer' },
    });
  });

  test.each([
    ['under a colleague’s name', signBatch(ben, batch)],
    [
      'with a colleague’s certificate',
      signBatch({ ...ben, certificate: ana.certificate }, batch),
    ],
    ['by another carrier', signBatch(stranger, batch)],
    ['with no signature', { certificate: ana.certificate, batch: '!' }],
  ])('fails when made %s', async (_, proof) => {
    expect(await problemIn(() => read(proof))).toBe('passing_unproven');
  });

  test('cannot pass for another kind of statement', async () => {
    expect(
      await problemIn(() => readCopy(ben.serverKey, ana.certificate)),
    ).toBe('passing_unproven');
  });
});

describe('a parcel', () => {
  const sealed = sealParcel(ana, label, parcel);

  test('opens on a colleague’s phone, and not on another carrier’s', async () => {
    expect(openParcel(ben, label, sealed)).toEqual(parcel);
    expect(await problemIn(() => openParcel(stranger, label, sealed))).toBe(
      'passing_foreign',
    );
    const posing = { ...stranger, orgId: 'alder' };
    expect(await problemIn(() => openParcel(posing, label, sealed))).toBe(
      'passing_damaged',
    );
  });

  test('opens on a phone that last synced a month ago, but not two', async () => {
    const open = days =>
      openParcel(keysFor('ben', 'alder', NOW - days * DAY), label, sealed);
    expect(open(30)).toEqual(parcel);
    expect(await problemIn(() => open(61))).toBe('passing_key_missing');
  });

  test('from a phone that last synced months ago still opens', () => {
    const old = keysFor('ana', 'alder', NOW - 200 * DAY);
    const oldLabel = buildLabel(old, NOW);
    const opened = openParcel(ben, oldLabel, sealParcel(old, oldLabel, parcel));
    expect(opened).toEqual(parcel);
  });
});

describe('a moving code', () => {
  const play = (sealed, random, reader = createFrameReader(ben)) => {
    const source = createFrameSource({ label, sealed }, random);
    for (let skipped = random() * 100; skipped > 1; skipped -= 1) {
      source.next();
    }
    let progress = 0;
    for (let shown = 1; ; shown += 1) {
      const frame = source.next();
      if (random() >= 0.2) {
        const result = reader.add(frame);
        expect(result.progress).toBeGreaterThanOrEqual(progress);
        progress = result.progress;
        if (result.sealed) {
          return { shown, sealed: Buffer.from(result.sealed) };
        }
      }
    }
  };

  test('gives back any bytes, joined late and with frames lost', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 9000 }),
        fc.integer({ min: 1, max: 1e9 }),
        (size, seed) => {
          const sealed = randomBytes(size);
          return play(sealed, seeded(seed)).sealed.equals(sealed);
        },
      ),
      { seed: 16, numRuns: 60 },
    );
  });

  test('gives back bytes that happen to start as a zlib stream does', () => {
    const sealed = Buffer.from([0x78, 0x9c, 0, 0xff, 0x7f, 0, 0x80, 1, 2, 3]);
    expect(play(sealed, seeded(1)).sealed).toEqual(sealed);
  });

  test('carries 14 KB in 50 frames with a fifth of them lost', () => {
    const sealed = randomBytes(14000);
    for (let seed = 1; seed <= 40; seed += 1) {
      expect(play(sealed, seeded(seed * 7919)).shown).toBeLessThanOrEqual(50);
    }
  });

  test('never needs a QR code over 97 modules', () => {
    const source = createFrameSource({ label, sealed: randomBytes(1e6) });
    for (const frame of [source.next(), source.next()]) {
      expect(encode(frame, { ecc: 'L', border: 0 }).size).toBe(97);
    }
  });

  test('says at the first frame what is wrong', async () => {
    const frameUnder = frameLabel =>
      createFrameSource({ label: frameLabel, sealed: randomBytes(900) }).next();
    const newer = Uint8Array.from(label, (byte, at) => (at === 3 ? 2 : byte));
    const add = text => problemIn(() => createFrameReader(ben).add(text));
    expect(await add('B47')).toBe('passing_not_work');
    expect(await add(frameUnder(newer))).toBe('passing_newer');
    expect(await add(frameUnder(buildLabel(stranger, NOW)))).toBe(
      'passing_foreign',
    );
    expect(await add(frameUnder(label).slice(0, -8))).toBe('passing_damaged');
  });
});

describe('a file', () => {
  const photo = new Uint8Array(randomBytes(300));
  const asFile = bytes => ({
    size: bytes.length,
    read: async (at, length) => bytes.slice(at, at + length),
  });
  const openWhole = async bytes => {
    const opened = await openParcelFile(ben, asFile(bytes));
    return opened.attachments[0].read();
  };
  let bytes;

  beforeAll(async () => {
    const chunks = [];
    const attachments = [{ kind: 'photo', id: 'photo', size: photo.length }];
    await writeParcelFile(
      ana,
      label,
      { ...parcel, attachments },
      { read: () => photo, write: chunk => chunks.push(chunk) },
    );
    bytes = joinBytes(chunks);
  });

  test('carries photos, unreadably', async () => {
    expect(await openWhole(bytes)).toEqual(photo);
    expect(Buffer.from(bytes).includes(photo.subarray(0, 16))).toBe(false);
  });

  test('with any byte changed or cut off, gives a message', async () => {
    for (let at = 0; at < bytes.length; at += at < 20 ? 1 : 13) {
      const changed = bytes.map((byte, place) =>
        place === at ? (byte + 1) % 256 : byte,
      );
      expect(await problemIn(() => openWhole(changed))).toMatch(/^passing_/);
      expect(await problemIn(() => openWhole(bytes.slice(0, at)))).toMatch(
        /^passing_/,
      );
    }
  });

  test('over the limit is turned down unread', async () => {
    const file = { ...asFile(bytes), size: 3e9 };
    expect(await problemIn(() => openParcelFile(ben, file))).toBe(
      'passing_too_large',
    );
  });
});
