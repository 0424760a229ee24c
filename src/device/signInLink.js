import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';

export const redirectUri = 'movinginventory://signed-in';

// getInitialURL repeats a link for as long as the app runs.
const received = new Set();

// App Store review refuses a sign-in that leaves the app for Safari.
export async function openSignInPage(url) {
  await openBrowser(url, { dismissButtonStyle: 'cancel' });
}

function readParams(url) {
  const [, address, query] = /^([^?#]*?)\/?\?([^#]*)/.exec(url ?? '') ?? [];
  if (address !== redirectUri) {
    return null;
  }
  try {
    return Object.fromEntries(new URLSearchParams(query));
  } catch {
    // Any app can open this link, and a broken escape must not crash ours.
    return null;
  }
}

export function watchSignInLink(listener) {
  let watching = true;
  const receive = url => {
    received.add(url);
    const params = readParams(url);
    if (params) {
      closeBrowser();
      listener(params);
    }
  };
  Linking.getInitialURL().then(url => {
    if (watching && !received.has(url)) {
      receive(url);
    }
  });
  const subscription = Linking.addEventListener('url', ({ url }) =>
    receive(url),
  );
  return () => {
    watching = false;
    subscription.remove();
  };
}
