/* eslint-env serviceworker */
/* global BUILD */

// The build puts `BUILD = { app, fonts }` above this text, each `{ id, files }`.
// Only those files are ever answered from the cache, so API calls and sign-in
// pages always reach the server. The PDF's fonts are large and seldom change,
// so they have a cache of their own, which outlives the app's.

const parts = [BUILD.fonts, BUILD.app];

const keep = async ({ id, files }) => {
  const cache = await caches.open(id);
  if ((await cache.keys()).length < files.length) {
    await cache.addAll(
      files.map(file => new Request(file, { cache: 'no-cache' })),
    );
  }
};

const install = async () => {
  await Promise.all(parts.map(keep));
  await self.skipWaiting();
};

const activate = async () => {
  const others = (await caches.keys()).filter(id =>
    parts.every(part => part.id !== id),
  );
  // A page that is still open may yet load a part of the build before this one.
  await Promise.all(others.slice(0, -1).map(id => caches.delete(id)));
  await self.clients.claim();
};

const answer = async (path, request) =>
  (await caches.match(path, { cacheName: BUILD.app.id, ignoreVary: true })) ??
  (await caches.match(path, { ignoreVary: true })) ??
  fetch(request);

self.addEventListener('install', event => event.waitUntil(install()));
self.addEventListener('activate', event => event.waitUntil(activate()));
self.addEventListener('message', event =>
  event.waitUntil(self.clients.claim()),
);
self.addEventListener('fetch', event => {
  const { origin, pathname: asked } = new URL(event.request.url);
  const pathname = asked.startsWith('/app/') ? '/' : asked;
  const built =
    parts.some(({ files }) => files.includes(pathname)) ||
    pathname.startsWith('/assets/');
  if (event.request.method === 'GET' && origin === location.origin && built) {
    event.respondWith(answer(pathname, event.request));
  }
});
