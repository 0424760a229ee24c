import { createApi } from '../../src/api/index.js';
import { newId } from '../../src/domain/ids.js';
import { renderPdf } from '../../src/domain/pdf/index.js';
import { samplePhoto } from './photoFiles.js';
import { sha256 } from './sha256.js';

// A moment in the past, so that no stamp is clamped.
export const at = seconds =>
  new Date(Date.UTC(2026, 6, 1, 0, 0, seconds)).toISOString();

export const change = (type, recordId, fields, seconds = 0) => ({
  id: newId(),
  type,
  recordId,
  updatedAt: at(seconds),
  fields,
});

const maker = (type, defaults) => (id, fields, seconds) =>
  change(type, id, { ...defaults, ...fields }, seconds);

export const newOrder = maker('shipments', {
  number: 'L-1001',
  source: 'local',
  customerName: 'Maria Schmidt',
  originAddress: '18 Alder Street, Denver, CO',
  destAddress: '902 Mesa Drive, Austin, TX',
  moveDate: '2026-07-01',
});

export const newItem = maker('items', {
  shipmentId: 'job',
  tagRollId: 'roll',
  tagNo: 1,
  tagLabel: 'B1',
  name: 'Dresser',
  room: 'Bedroom',
});

export const newRoll = maker('tagRolls', {
  prefix: 'B',
  colour: 'blue',
  startNo: 1,
  endNo: 100,
  nextNo: 1,
});

export const newDamage = maker('damages', {
  shipmentId: 'job',
  itemId: 'item',
  conditionCodes: ['SC'],
});

export const newPhoto = maker('photos', {
  shipmentId: 'job',
  ownerType: 'damage',
  ownerId: 'damage',
  hash: 'a'.repeat(64),
  width: 64,
  height: 48,
  source: 'camera',
  takenAt: at(0),
});

export const asFile = bytes => ({
  bytes,
  hash: sha256(bytes),
  file: new Blob([bytes]),
});

export const jpeg = async (size = { width: 64, height: 48 }) =>
  asFile(await samplePhoto(size));

// A PDF of what `move.sign` gave. Each call gives other bytes.
export const pdf = async (signed, options) =>
  asFile(
    Buffer.concat([
      await renderPdf({ ...signed, ...options }),
      Buffer.from(`% ${newId()}\n`),
    ]),
  );

// A user, with the phone's own api layer pointed at the backend.
export const connect = ({ serverUrl, adapter }, user) => {
  const api = createApi({ serverUrl, adapter, getToken: () => user?.token });
  const send = (...changes) => api.push({ changes });
  return {
    ...api,
    user,
    send,
    statuses: async (...changes) =>
      (await send(...changes)).results.map(result => result.status),
    get: async (type, id) =>
      (await api.pull())[type].find(record => record.id === id),
  };
};

// A new organisation, with one member in each role.
export const newCarrier = async backend => {
  const { id: orgId } = await backend.addOrganisation();
  const join = async role =>
    connect(backend, await backend.addUser({ orgId, role }));
  return {
    orgId,
    join,
    admin: await join('admin'),
    driver: await join('driver'),
    packer: await join('packer'),
  };
};
