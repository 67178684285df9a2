declare const self: ServiceWorkerGlobalScope;
/** Both are defined by `finishExport.mts`. */
declare const BUILD_HASH: string;
declare const APP_FILE_URLS: string[];

const pageUrl = '/app/';
const pageTimeoutMs = 4000;

async function cacheAppFiles(): Promise<void> {
  await (await caches.open(BUILD_HASH)).addAll([pageUrl, ...APP_FILE_URLS]);
}

async function activateBuild(): Promise<void> {
  const oldCacheNames = (await caches.keys()).filter((name) => name !== BUILD_HASH);
  await Promise.all(oldCacheNames.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** Prefers the network, so a new release is used at the next load. */
async function loadPage(): Promise<Response> {
  const response = await fetch(pageUrl, { signal: AbortSignal.timeout(pageTimeoutMs) }).catch(() =>
    Response.error(),
  );
  return response.ok ? response : ((await caches.match(pageUrl)) ?? response);
}

async function loadAsset(request: Request): Promise<Response> {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(cacheAppFiles()));
self.addEventListener('activate', (event) => event.waitUntil(activateBuild()));
self.addEventListener('fetch', (event) => {
  // API responses never pass through this cache.
  if (!event.request.url.startsWith(self.registration.scope)) return;
  event.respondWith(event.request.mode === 'navigate' ? loadPage() : loadAsset(event.request));
});

export {};
