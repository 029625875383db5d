import type { Http } from './network';

// A header, because React Native's `cache` option works by adding a parameter to the address.
export const http: Http = (url, request) =>
  fetch(url, {
    ...request,
    credentials: 'omit',
    headers: { ...request.headers, 'Cache-Control': 'no-cache, no-store' },
  });
