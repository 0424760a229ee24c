import { isAtPageAddress } from './pageAddress.web';

export const redirectUri = `${location.origin}/`;

// Read at once, before navigation has a chance to rewrite the address.
let unusedQuery = location.pathname === '/' ? location.search : '';

// A bookmarked page waits here while its reader signs in. Profile is only where
// the last person signed out.
const WANTED_PAGE = 'wanted-page';

export async function openSignInPage(url) {
  const isWanted = isAtPageAddress() && location.pathname !== '/app/profile';
  sessionStorage.setItem(WANTED_PAGE, isWanted ? location.pathname : '/');
  location.assign(url);
}

export function watchSignInLink(listener) {
  const delivery = setTimeout(() => {
    if (unusedQuery) {
      const params = Object.fromEntries(new URLSearchParams(unusedQuery));
      unusedQuery = '';
      history.replaceState(
        history.state,
        '',
        sessionStorage.getItem(WANTED_PAGE) ?? '/',
      );
      sessionStorage.removeItem(WANTED_PAGE);
      listener(params);
    }
  });
  return () => clearTimeout(delivery);
}
