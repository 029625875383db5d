import { Hono } from 'hono';
import { notFound, Refusal } from '../service/refusal';
import type { Api, ApiContext } from './context';
import { admit, commonHeaders } from './gate';
import { reads } from './reads';
import { writes } from './writes';

const refuse = (c: ApiContext, { message, status }: Refusal) =>
  c.json({ error: message, code: status }, status);

export const api = new Hono<Api>()
  .use('/v2/*', commonHeaders, admit)
  .route('/v2', reads)
  .route('/v2', writes)
  .notFound(c => refuse(c, notFound()))
  .onError((error, c) => {
    // A fault in the stand-in itself must not pass for a simulated 500.
    if (!(error instanceof Refusal)) throw error;
    return refuse(c, error);
  });
