import type { Http } from './network';

// Only reads are ever cached, and `no-store` on a write would repeat its CORS preflight each time.
export const http: Http = (url, request) =>
  fetch(url, {
    ...request,
    cache: request.method === 'GET' ? 'no-store' : 'default',
    credentials: 'omit',
    redirect: 'error',
    referrerPolicy: 'no-referrer',
  });
