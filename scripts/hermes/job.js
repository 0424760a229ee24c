// The work that check:phone runs on both Hermes and Node, to compare answers.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { searchCatalog } from '../../src/domain/catalog/index.js';
import { parseDamage } from '../../src/domain/damage/index.js';
import { derivedId } from '../../src/domain/ids.js';
import { drawFrame } from '../../src/domain/passing/frameImage.js';
import {
  createFrameReader,
  createFrameSource,
} from '../../src/domain/passing/frames.js';
import { issueKeys } from '../../src/domain/passing/issuing.js';
import {
  buildLabel,
  openParcel,
  sealParcel,
} from '../../src/domain/passing/parcels.js';
import {
  createProofReader,
  signBatch,
} from '../../src/domain/passing/proofs.js';
import { derivePublicKey } from '../../src/domain/passing/statements.js';
import { renderPdf } from '../../src/domain/pdf/index.js';
import { createShipmentIndex } from '../../src/domain/search/index.js';
import { createMove } from '../../server/demo/sample/move.js';
import fonts from './fonts.generated.js';

const CUSTOMERS = ['Maria Schmidt', 'Ben Nguyễn', 'Søren Weiß', "Ann O'Brien"];
const CITIES = ['Austin, TX', 'Cañon City, CO', 'Spokane, WA'];

// Hermes has no crypto, and ids must repeat for the hashes to be compared.
function seedRandomValues() {
  let seed = 1;
  const next = () => (seed = (seed * 48271) % 2147483647) % 256;
  const getRandomValues = bytes => bytes.map(next);
  Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues } });
}

function searchShipments() {
  const index = createShipmentIndex(
    Array.from({ length: 600 }, (_, n) => ({
      id: `s${n}`,
      number: `AB-${204000 + n}`,
      status: 'draft',
      customerName: CUSTOMERS[n % 4],
      originAddress: `${n} Alder Street, Denver, CO`,
      destAddress: `9 Mesa Drive, ${CITIES[n % 3]}`,
      moveDate: '2026-06-08',
      updatedAt: new Date(1780000000000 + n * 1000).toISOString(),
    })),
  );
  return ['204471', 'nguyen canon', 'schmitt', 'weiss', 'obrien'].map(query =>
    index
      .search(query)
      .slice(0, 3)
      .map(({ shipment }) => shipment.number),
  );
}

function signInventory() {
  const move = createMove({ order: { customerName: 'Zoë Đặng' } });
  for (let number = 1; number <= 300; number += 1) {
    move.addItem(`B${number}`, { name: `Ящик ${number}, café chair` });
  }
  move.addItem('B301', { name: '王秀英 김민준 प्रिया น้ำใจ 🏺' });
  move.addItem('B302', { name: 'محمد عبد الله', notes: 'דוד כהן '.repeat(12) });
  move.addItem('B303', { notes: '请小心搬运。'.repeat(12) });
  const [damage] = parseDamage('scratched top left');
  move.addDamage('B1', damage);
  const [signed] = move.sign({ purpose: 'inventory', remarks: [] });
  return signed;
}

// Signs a batch, shows it as frames, and reads it back as a colleague would.
function passWork() {
  const now = 1799000000000;
  const user = { id: 'ana', orgId: 'alder', name: 'Zoë', role: 'packer' };
  const secretKey = toBase64(new Uint8Array(32).fill(7));
  const phoneKey = derivePublicKey(secretKey);
  const keys = {
    ...issueKeys(secretKey, user, { phoneKey, now }),
    secretKey,
    orgId: user.orgId,
  };
  const proof = signBatch(keys, {
    userId: user.id,
    shipmentId: 'job',
    signedAt: new Date(now).toISOString(),
    changes: Array.from({ length: 150 }, (_, n) => ({
      id: derivedId(n),
      fields: { name: `Ящик ${n} 📦` },
    })),
  });
  const label = buildLabel(keys, now);
  const parcel = {
    shipmentId: 'job',
    isWhole: true,
    proofs: [proof],
    copies: [],
    snapshots: {},
  };
  const frames = createFrameSource({
    label,
    sealed: sealParcel(keys, label, parcel),
  });
  const reader = createFrameReader(keys);
  let sealed;
  while (!sealed) {
    ({ sealed } = reader.add(frames.next()));
  }
  const [arrived] = openParcel(keys, label, sealed).proofs;
  return {
    ...createProofReader(keys.serverKey)(arrived),
    side: drawFrame(frames.next()).side,
  };
}

export async function runJob() {
  seedRandomValues();
  const signed = signInventory();
  const pdf = await renderPdf({
    ...signed,
    loadPhoto: async () => null,
    loadFont: ({ fileName }) => fromBase64(fonts[fileName]),
  });
  return {
    shipments: searchShipments(),
    passed: passWork(),
    catalog: ['dress', 'frige', 'sofa bed'].map(
      query => searchCatalog(query)[0].name,
    ),
    contentHash: signed.document.contentHash,
    sealHash: signed.document.sealHash,
    pdf: toBase64(pdf),
  };
}
