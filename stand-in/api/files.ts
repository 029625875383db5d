/** The file host: no token, no extensions, and no CORS headers. */
export function serveFile(_request: Request) {
  return new Response('Not found', { status: 404 });
}
