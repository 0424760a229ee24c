import { useEffect } from 'react';
import { atom, useRecoilValue, useSetRecoilState } from 'recoil';
import { device } from '../device';
import { defaultServerUrl, isBrowser } from '../device/appInfo';
import { watchForeground, watchNetwork } from '../device/network';
import {
  openSignInPage,
  redirectUri,
  watchSignInLink,
} from '../device/signInLink';
import { createSessionControl } from './actions/session';
import { beginSignIn, readLastSignIn, readSession } from './actions/signIn';
import { sendSignOuts } from './actions/signOuts';
import { noteScreensDown, noteScreensUp } from './backgroundSync';
import { useCurrentShipmentId } from './currentShipment';
import { useAsync } from './useAsync';

const sessionState = atom({
  key: 'session',
  default: { phase: 'starting' },
  dangerouslyAllowMutability: true,
});

export const signIn = async ({ serverUrl, email }) =>
  openSignInPage(await beginSignIn(device, { serverUrl, email, redirectUri }));

// The page that set a password leads here. If this fails, the form is on show.
const followInvite = async email => {
  if (isBrowser && !(await readSession(device))) {
    await signIn({ serverUrl: defaultServerUrl, email }).catch(() => {});
  }
};

// Mounted once, above the navigator.
export const useSessionLifecycle = () => {
  const setSession = useSetRecoilState(sessionState);
  useEffect(() => {
    const control = createSessionControl(device, state =>
      setSession({ ...state, retry: control.resume, signOut: control.signOut }),
    );
    const resumed = noteScreensUp().then(control.resume);
    const stops = [
      watchSignInLink(link =>
        link.invited
          ? followInvite(link.invited)
          : resumed.then(() => control.followLink(link)),
      ),
      watchNetwork(online => online && sendSignOuts(device)),
      watchForeground(() => sendSignOuts(device)),
    ];
    return () => {
      stops.forEach(stop => stop());
      resumed.then(control.stop).then(noteScreensDown);
    };
  }, [setSession]);
};

// `{ phase, workspace, notice, canRetry, isHandingIn, retry, signOut }`
export const useSession = () => useRecoilValue(sessionState);

const findLastSignIn = async () =>
  (await readLastSignIn(device)) ?? { email: '', serverUrl: defaultServerUrl };

// What the sign-in form starts with; undefined while it is being read.
export const useLastSignIn = () => useAsync(findLastSignIn).data;

// The next person to sign in must not start on the last one's shipment.
export const useForgetOpenShipment = () => {
  const [, setShipmentId] = useCurrentShipmentId();
  useEffect(() => setShipmentId(null), [setShipmentId]);
};
