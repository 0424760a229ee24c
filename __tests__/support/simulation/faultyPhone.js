import axios, { AxiosError } from 'axios';
import { readBodyText } from '../requestBody.js';
import { openTestPhone } from '../testPhone.js';
import { answerWith } from '../twoPhones.js';

const http = axios.getAdapter('http');

export class Killed extends Error {}

// Tells a planned 500 from one of the server's own, which is a bug.
export const PLANNED_FAILURE = 'planned_failure';
const FAILURES_PER_CHANGE = 12;

// A phone whose network loses and repeats things, whose clock can be wrong,
// and which can be killed between any two writes. It notes each edit that it
// reported as saved.
export const openFaultyPhone = async (world, user) => {
  const { random, server } = world;
  const state = {
    user,
    faultRate: 0,
    offline: false,
    clockError: 0,
    writesToLive: Infinity,
    duringRequest: null,
    saved: [],
  };

  const spendWrite = () => {
    state.writesToLive -= 1;
    if (state.writesToLive < 0) {
      throw new Killed('The app was killed');
    }
  };

  const mortal = (target, methods) => ({
    ...target,
    ...Object.fromEntries(
      methods.map(name => [
        name,
        async (...args) => {
          spendWrite();
          return target[name](...args);
        },
      ]),
    ),
  });

  const fitDevice = device => ({
    ...mortal(device, ['writeSetting']),
    openDatabase: async name =>
      mortal(await device.openDatabase(name), ['batch']),
    openFolder: async name =>
      mortal(await device.openFolder(name), [
        'writeText',
        'writeBytes',
        'adopt',
      ]),
  });

  // Some changes fail the server for a while, and with them their whole push.
  const failuresLeft = new Map();
  const failsTheServer = ({ id }) => {
    const left =
      failuresLeft.get(id) ??
      (random.chance(state.faultRate / 2) ? FAILURES_PER_CHANGE : 0);
    failuresLeft.set(id, left - 1);
    return left > 0 && state.faultRate > 0;
  };

  const adapter = async config => {
    // Uploads are long, so a weak signal cuts them most.
    const isUpload = config.data instanceof FormData;
    const fails = () => random.chance(state.faultRate * (isUpload ? 4 : 1));
    const lose = () => {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    };
    const send = () => {
      const urls = server.urls ?? [server.serverUrl];
      return http({ ...config, baseURL: random.pick(urls) });
    };
    if (state.offline || state.writesToLive < 0 || fails()) {
      lose();
    }
    const isPush = config.url === '/sync' && config.data;
    if (
      isPush &&
      JSON.parse(readBodyText(config)).changes.some(failsTheServer)
    ) {
      return answerWith(config, 500, { code: PLANNED_FAILURE });
    }
    if (fails()) {
      await send().catch(() => {});
    }
    const response = await send();
    await state.duringRequest?.();
    return fails() ? lose() : response;
  };

  const phone = await openTestPhone(server, user, {
    adapter,
    fitDevice,
    phoneTime: () => Date.now() + state.clockError,
  });

  const watch = () => {
    const { workspace } = phone;
    const { save } = workspace;
    workspace.save = async (shipmentId, decide, options) => {
      let record;
      const watched = async job => {
        const decided = await decide(job);
        record = world.diary.prepare(job, decided);
        return decided;
      };
      const edits = await save(shipmentId, watched, options);
      record(shipmentId);
      state.saved.push(...edits);
      return edits;
    };
    world.breakRule?.(workspace, state);
  };
  watch();

  const { restart } = phone;
  return Object.assign(phone, {
    state,
    restart: async () => {
      state.writesToLive = Infinity;
      await restart();
      watch();
    },
    signInAgain: async () => {
      phone.session.token = await server.newToken(user);
      await phone.restart();
    },
  });
};
