import { sampleFile } from '../course/sampleFile';
import { smallCourseFile } from '../smallCourseFile';

/** The file host: no token, no extensions, and no CORS headers. */
export function serveFile(request: Request) {
  const key = new URL(request.url).pathname.slice(1);
  const file = smallCourseFile(key) ?? sampleFile(key);
  if (!file) return new Response('Not found', { status: 404 });
  return new Response(Buffer.from(file.body), { headers: { 'Content-Type': file.contentType } });
}
