import { useEffect } from 'react';
import { atom, useRecoilValue, useSetRecoilState } from 'recoil';
import { device } from '../device';
import { defaultServerUrl } from '../device/appInfo';
import {
  openSignInPage,
  redirectUri,
  watchSignInLink,
} from '../device/signInLink';
import { createSessionControl } from './actions/session';
import { beginSignIn, readLastSignIn } from './actions/signIn';
import { useCurrentShipmentId } from './currentShipment';
import { useAsync } from './useAsync';

const sessionState = atom({
  key: 'session',
  default: { phase: 'starting' },
  dangerouslyAllowMutability: true,
});

// Mounted once, above the navigator.
export const useSessionLifecycle = () => {
  const setSession = useSetRecoilState(sessionState);
  useEffect(() => {
    const control = createSessionControl(device, state =>
      setSession({ ...state, retry: control.resume, signOut: control.signOut }),
    );
    control.resume();
    const unwatch = watchSignInLink(control.followLink);
    return () => {
      unwatch();
      control.stop();
    };
  }, [setSession]);
};

// `{ phase, workspace, notice, canRetry, isHandingIn, retry, signOut }`
export const useSession = () => useRecoilValue(sessionState);

export const signIn = async ({ serverUrl, email }) =>
  openSignInPage(await beginSignIn(device, { serverUrl, email, redirectUri }));

const findLastSignIn = async () =>
  (await readLastSignIn(device)) ?? { email: '', serverUrl: defaultServerUrl };

// What the sign-in form starts with; undefined while it is being read.
export const useLastSignIn = () => useAsync(findLastSignIn).data;

// The next person to sign in must not start on the last one's shipment.
export const useForgetOpenShipment = () => {
  const [, setShipmentId] = useCurrentShipmentId();
  useEffect(() => setShipmentId(null), [setShipmentId]);
};
