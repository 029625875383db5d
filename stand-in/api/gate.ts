import type { MiddlewareHandler } from 'hono';
import { spendAllowance } from '../service/allowance';
import type { Permission } from '../service/records';
import { Refusal } from '../service/refusal';
import type { Api } from './context';

// What the headers say when there is no limit, since clients expect a number.
const UNLIMITED = 2 ** 31 - 1;
const EXPOSED = 'Date, ETag, RateLimit-Limit, RateLimit-Remaining, RateLimit-Reset';

export const commonHeaders: MiddlewareHandler<Api> = async (c, next) => {
  c.header('Date', new Date(c.env.now()).toUTCString());
  c.header('Access-Control-Allow-Origin', '*');
  if (c.env.exposeHeaders) c.header('Access-Control-Expose-Headers', EXPOSED);
  if (c.req.method !== 'OPTIONS') return next();
  return c.body(null, 204, {
    'Access-Control-Allow-Methods': 'GET, POST, PUT',
    'Access-Control-Allow-Headers': c.req.header('Access-Control-Request-Headers') ?? '',
    'Access-Control-Max-Age': '7200',
  });
};

/** Checks the token, then the rate limit, then hibernation. */
export const admit: MiddlewareHandler<Api> = (c, next) => {
  const [, token = ''] = /^Bearer (\S+)$/.exec(c.req.header('Authorization') ?? '') ?? [];
  const grant = c.env.tokens.get(token);
  if (!grant) throw new Refusal(401, 'Unauthorized. Nice try.');

  const limit = Math.min(c.env.rateLimit, UNLIMITED);
  const { spent, resetsAt } = spendAllowance(grant.learner, 1);
  c.header('RateLimit-Limit', String(limit));
  c.header('RateLimit-Remaining', String(Math.max(0, limit - spent)));
  c.header('RateLimit-Reset', String(resetsAt / 1000));
  if (spent > limit) throw new Refusal(429, 'Rate Limit Exceeded');
  if (grant.learner.hibernating) throw new Refusal(403, 'The user is hibernating');

  c.set('token', token);
  c.set('learner', grant.learner);
  c.set('permissions', grant.permissions);
  return next();
};

export const needs =
  (permission: Permission): MiddlewareHandler<Api> =>
  (c, next) => {
    if (c.get('permissions').includes(permission)) return next();
    throw new Refusal(
      c.env.missingPermissionStatus,
      'The personal access token does not grant permission to access this endpoint',
    );
  };
