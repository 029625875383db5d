import * as v from 'valibot';
import type { Http, HttpRequest } from '../device/network/network';
import { MINUTE, SECOND } from '../domain/time';
import { CourseError, unreachable, type Failure } from './courseError';
import type { ServiceClock } from './serviceClock';

const TIME_OUT = 15 * SECOND;
/** A page of subjects is megabytes, so once it has begun to arrive it gets longer. */
const SUBJECTS_TIME_OUT = 2 * MINUTE;
const PERMANENT_STATUSES = [400, 404, 409, 410, 413, 422];
const MAX_MESSAGE_LENGTH = 200;

export interface TransportOptions {
  apiUrl: string;
  token: string;
  http: Http;
  clock: ServiceClock;
  /** Abandons the request under way, and refuses later ones. */
  signal?: AbortSignal;
}

/** Makes one request to the API and gives the JSON that it answered. */
export type Transport = (
  method: HttpRequest['method'],
  url: string,
  body?: object,
) => Promise<unknown>;

export function createTransport({
  apiUrl,
  token,
  http,
  clock,
  signal,
}: TransportOptions): Transport {
  const origin = apiUrl.split('/', 3).join('/');
  let spentUntil = 0;

  async function exchange(method: HttpRequest['method'], url: string, body?: object) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let cancelTimeOut = clock.after(TIME_OUT, abort);
    signal?.addEventListener('abort', abort);
    try {
      const sentAt = clock.now();
      const response = await http(url, {
        method,
        signal: controller.signal,
        body: body && JSON.stringify(body),
        headers: {
          Authorization: `Bearer ${token}`,
          'Wanikani-Revision': '20170710',
          ...(body && { 'Content-Type': 'application/json; charset=utf-8' }),
        },
      });
      if (url.startsWith(`${apiUrl}/subjects`)) {
        cancelTimeOut();
        cancelTimeOut = clock.after(SUBJECTS_TIME_OUT, abort);
      }
      return { response, text: await response.text(), took: Math.abs(clock.now() - sentAt) };
    } catch {
      throw unreachable();
    } finally {
      cancelTimeOut();
      signal?.removeEventListener('abort', abort);
    }
  }

  return async (method, url, body) => {
    if (signal?.aborted || !url.startsWith(`${origin}/`)) throw unreachable();
    const wait = Math.min(spentUntil - clock.now(), MINUTE + SECOND);
    spentUntil = 0;
    if (wait > 0) throw new CourseError({ kind: 'rate-limited', wait });

    const { response, text, took } = await exchange(method, url, body);
    const json = parseJson(text);
    const date = Date.parse(response.headers.get('Date') ?? '');
    // A reply that is not JSON may come from a gateway, whose clock proves nothing.
    if (json !== undefined && date) clock.observe(date, date + SECOND + took);

    const reset = Number(response.headers.get('RateLimit-Reset')) * SECOND;
    const untilReset = reset ? reset - (date || clock.now()) + SECOND : MINUTE;
    const waitForReset = Math.min(Math.max(untilReset, SECOND), MINUTE + SECOND);
    if (response.status === 429)
      throw new CourseError({ kind: 'rate-limited', wait: waitForReset });
    if (response.headers.get('RateLimit-Remaining') === '0')
      spentUntil = clock.now() + waitForReset;

    if (json === undefined && (response.ok || text.trim())) throw unreachable();
    if (!response.ok) throw new CourseError(classify(response.status, json));
    return json;
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const ErrorBody = v.object({ error: v.string() });

function classify(status: number, body: unknown): Failure {
  const message = v.is(ErrorBody, body) ? body.error.slice(0, MAX_MESSAGE_LENGTH) : '';
  if (status === 401) return { kind: 'unauthorised' };
  if (status === 403) return { kind: /hibernating/i.test(message) ? 'hibernating' : 'forbidden' };
  if (PERMANENT_STATUSES.includes(status)) return { kind: 'refused', message };
  return { kind: 'unreachable' };
}
