import type { Http } from './network';

const pathOf = (url: string) => url.split('?')[0];

export const http: Http = async (url, request) => {
  const response = await fetch(url, {
    ...request,
    credentials: 'omit',
    // A header, because React Native's `cache` option works by adding a parameter to the address.
    headers: { ...request.headers, 'Cache-Control': 'no-cache, no-store' },
  });
  // React Native ignores the `redirect` option. What another address says is not the service's word.
  if (response.url && pathOf(response.url) !== pathOf(url)) throw new TypeError('Redirected');
  return response;
};
