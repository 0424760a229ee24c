// Passing work between test phones, through the app's own actions.
import {
  makeWorkFile,
  prepareMovingCode,
} from '../../src/store/actions/giveWork.js';
import {
  receiveWorkFile,
  startReadingCode,
} from '../../src/store/actions/getWork.js';

// Gives what arrived, and how many `frames` were shown.
export const passByCode = async (giver, receiver, shipmentId, isMissed) => {
  const { frames } = await prepareMovingCode(giver, shipmentId);
  const reader = await startReadingCode(receiver);
  for (let shown = 1; ; shown += 1) {
    const frame = frames.next();
    const finish = !isMissed?.() && reader.add(frame).finish;
    if (finish) {
      return { ...(await finish()), frames: shown };
    }
  }
};

export const readWorkFile = async (giver, shipmentId) =>
  giver.folder.readBytes((await makeWorkFile(giver, shipmentId)).path);

export const openWorkFile = (receiver, bytes) =>
  receiveWorkFile(receiver, {
    size: bytes.length,
    read: async (at, length) => bytes.slice(at, at + length),
  });

export const passByFile = async (giver, receiver, shipmentId) =>
  openWorkFile(receiver, await readWorkFile(giver, shipmentId));
