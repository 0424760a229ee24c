export const redirectUri = `${location.origin}/`;

// Read at once, before navigation has a chance to rewrite the address.
let unusedQuery = location.pathname === '/' ? location.search : '';

export async function openSignInPage(url) {
  location.assign(url);
}

export function watchSignInLink(listener) {
  const delivery = setTimeout(() => {
    if (unusedQuery) {
      const params = Object.fromEntries(new URLSearchParams(unusedQuery));
      unusedQuery = '';
      history.replaceState(history.state, '', location.pathname);
      listener(params);
    }
  });
  return () => clearTimeout(delivery);
}
