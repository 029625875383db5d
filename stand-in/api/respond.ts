import { createHash } from 'node:crypto';
import type { Resource } from '../service/records';
import type { Timestamp } from '../service/time';
import type { ApiContext } from './context';

const serialised = new WeakMap<Resource, string>();

export function toJson(resource: Resource) {
  const json = serialised.get(resource) ?? JSON.stringify(resource);
  serialised.set(resource, json);
  return json;
}

/** Answers a GET with `json`, or with 304 when the caller already has it. */
export function respond(c: ApiContext, json: string, updatedAt: Timestamp | null) {
  const body = Buffer.from(json);
  const etag = `W/"${createHash('sha1').update(body).digest('hex')}"`;
  const lastModified = new Date(updatedAt ?? 0).toUTCString();
  c.header('ETag', etag);
  c.header('Last-Modified', lastModified);
  // Without this a browser would guess a lifetime from Last-Modified, and not ask again.
  c.header('Cache-Control', 'max-age=0, private, must-revalidate');

  const knownEtags = c.req.header('If-None-Match');
  const isUnchanged = knownEtags
    ? knownEtags.split(/\s*,\s*/).includes(etag)
    : Date.parse(c.req.header('If-Modified-Since') ?? '') >= Date.parse(lastModified);
  if (isUnchanged) return c.body(null, 304);
  return c.body(body, 200, { 'Content-Type': 'application/json; charset=utf-8' });
}
