import { createApi } from '../../api/index.js';
import { createTurns } from '../../domain/turns.js';

// A session that was ended with no signal still works on the server, so its
// token waits in the keystore until the server has been told.
const SIGN_OUTS = 'unsent-sign-outs';

const inTurn = createTurns();

const readSignOuts = async device =>
  JSON.parse((await device.readSecret(SIGN_OUTS)) ?? '[]');

const changeSignOuts = (device, change) =>
  inTurn(async () => {
    const next = change(await readSignOuts(device));
    await (next.length > 0
      ? device.writeSecret(SIGN_OUTS, JSON.stringify(next))
      : device.removeSecret(SIGN_OUTS));
  });

export const queueSignOut = (device, { serverUrl, token }) =>
  changeSignOuts(device, waiting => [...waiting, { serverUrl, token }]);

// Never rejects: what fails is tried again at the next start or signal.
export const sendSignOuts = async device => {
  for (const { serverUrl, token } of await readSignOuts(device).catch(
    () => [],
  )) {
    await createApi({ serverUrl, getToken: () => token })
      .signOut()
      .catch(error => error.status === 401 || Promise.reject(error))
      .then(() =>
        changeSignOuts(device, waiting =>
          waiting.filter(one => one.token !== token),
        ),
      )
      .catch(() => {});
  }
};
