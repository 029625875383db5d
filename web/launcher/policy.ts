import { isLoopback } from './options';

/** Where the API at this address keeps its recordings and images. */
function fileHosts({ protocol, hostname }: URL) {
  const real = ['https://files.wanikani.com', 'https://cdn.wanikani.com'];
  if (hostname === 'api.wanikani.com') return real;
  // Any other is a stand-in, with its files on another port, or a proxy for the real service.
  const beside = isLoopback(hostname) ? ['127.0.0.1', 'localhost'] : [hostname];
  return [...beside.map(host => `${protocol}//${host}:*`), ...real];
}

export function contentSecurityPolicy(apiUrl: string, filesOrigin?: string) {
  const api = new URL(apiUrl);
  const files = filesOrigin ?? fileHosts(api).join(' ');
  return [
    "default-src 'none'",
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web and React Navigation write their styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "font-src 'self'",
    "manifest-src 'self'",
    `connect-src 'self' ${api.origin} ${files}`,
    `img-src 'self' data: ${files}`,
    `media-src ${files}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}
