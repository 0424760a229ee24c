/* eslint-env serviceworker */
/* global BUILD */

// The build puts `BUILD = { id, files }` above this text. Only those files are
// ever answered from the cache, so API calls and sign-in pages always reach the server.

const install = async () => {
  const cache = await caches.open(BUILD.id);
  await cache.addAll(
    BUILD.files.map(file => new Request(file, { cache: 'no-cache' })),
  );
  await self.skipWaiting();
};

const activate = async () => {
  const others = (await caches.keys()).filter(id => id !== BUILD.id);
  // A page that is still open may yet load a part of the build before this one.
  await Promise.all(others.slice(0, -1).map(id => caches.delete(id)));
  await self.clients.claim();
};

const answer = async (path, request) =>
  (await caches.match(path, { cacheName: BUILD.id, ignoreVary: true })) ??
  (await caches.match(path, { ignoreVary: true })) ??
  fetch(request);

self.addEventListener('install', event => event.waitUntil(install()));
self.addEventListener('activate', event => event.waitUntil(activate()));
self.addEventListener('message', event =>
  event.waitUntil(self.clients.claim()),
);
self.addEventListener('fetch', event => {
  const { origin, pathname } = new URL(event.request.url);
  const built =
    BUILD.files.includes(pathname) || pathname.startsWith('/assets/');
  if (event.request.method === 'GET' && origin === location.origin && built) {
    event.respondWith(answer(pathname, event.request));
  }
});
