// Phones pass work to each other, and one of them is lost for good.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { passByCode, passByFile } from '../passing.js';

const pickOther = (phone, { random, phones }) =>
  random.pick(phones.filter(other => other !== phone));

const listHeld = ({ workspace }) => workspace.replica.holdings.ids();

// The receiver is the phone that may be killed meanwhile.
export const getWork = async (receiver, world) => {
  const { random } = world;
  const giver = pickOther(receiver, world);
  const shipmentId = random.pick(listHeld(giver));
  giver.state.writesToLive = Infinity;
  if (shipmentId) {
    const pass = random.pick([passByCode, passByCode, passByFile]);
    await pass(giver.workspace, receiver.workspace, shipmentId, () =>
      random.chance(0.2),
    );
    world.passCount += 1;
  }
};

// A phone passes all its work to one colleague, and is never seen again.
export const losePhone = async (lost, world) => {
  const receiver = pickOther(lost, world);
  lost.state.writesToLive = Infinity;
  receiver.state.writesToLive = Infinity;
  for (const shipmentId of listHeld(lost)) {
    await passByFile(lost.workspace, receiver.workspace, shipmentId);
  }
  world.phones = world.phones.filter(phone => phone !== lost);
  world.lostPhone = lost;
};

// A restored server gets a lost phone's earlier work as records, not as changes.
const isOnRecord = (record, name, value) =>
  [{ value: record[name] }, ...(record.versions?.[name] ?? [])].some(version =>
    isDeepStrictEqual(version.value, value),
  );

export const judgePassing = ({ phones, lostPhone }, onServer) => {
  const find = (type, id) => onServer[type].find(record => record.id === id);
  for (const phone of [...phones, lostPhone].filter(Boolean)) {
    const { user, saved } = phone.state;
    for (const { type, id, fields } of saved) {
      const made =
        type === 'sittings'
          ? fields.documents.map(one => find('documents', one.id))
          : [];
      if (['items', 'photos'].includes(type) && fields.shipmentId) {
        made.push(find(type, id));
      }
      for (const record of made) {
        assert.ok(record, `One of the ${type} never reached the server`);
        assert.equal(
          record.createdBy,
          user.id,
          `One of the ${type} changed author`,
        );
      }
      if (phone === lostPhone && type === 'items' && fields.name) {
        assert.ok(
          isOnRecord(find(type, id), 'name', fields.name),
          'A lost phone’s edit is gone',
        );
      }
    }
  }
};
