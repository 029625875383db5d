import * as v from 'valibot';
import type { Http, HttpRequest } from '../device/network/network';
import { MINUTE, SECOND } from '../domain/time';
import { CourseError, unreachable, type Failure } from './courseError';
import { createRateLimit } from './rateLimit';
import type { ServiceClock } from './serviceClock';

const TIME_OUT = 15 * SECOND;
/**
 * A page of subjects is megabytes, and a phone's `fetch` shows no progress until all of it has come.
 * So once one has run out of time, the rest get longer.
 */
const SLOW_SUBJECTS_TIME_OUT = 2 * MINUTE;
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
  const rateLimit = createRateLimit(clock);
  let subjectsTimeOut = TIME_OUT;

  async function exchange(method: HttpRequest['method'], url: string, body?: object) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const forSubjects = url.startsWith(`${apiUrl}/subjects`);
    const cancelTimeOut = clock.after(forSubjects ? subjectsTimeOut : TIME_OUT, () => {
      if (forSubjects) subjectsTimeOut = SLOW_SUBJECTS_TIME_OUT;
      abort();
    });
    signal?.addEventListener('abort', abort);
    try {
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
      return { response, text: await response.text() };
    } catch {
      throw unreachable();
    } finally {
      cancelTimeOut();
      signal?.removeEventListener('abort', abort);
    }
  }

  return async (method, url, body) => {
    if (signal?.aborted || !url.startsWith(`${origin}/`)) throw unreachable();
    rateLimit.beforeRequest();

    const answeredAt = clock.awaitReply();
    const { response, text } = await exchange(method, url, body);
    const json = parseJson(text);
    const date = Date.parse(response.headers.get('Date') ?? '');
    // A reply that is not JSON may come from a gateway, whose clock proves nothing.
    if (json !== undefined && date) answeredAt(date, SECOND);
    rateLimit.afterReply(response);

    if (json === undefined && (response.ok || text.trim())) throw unreachable();
    if (response.ok) return json;
    // The message is stored and shown, and may quote the request.
    const message = v.is(ErrorBody, json) ? json.error.replaceAll(token, '…') : '';
    throw new CourseError(classify(response.status, message.slice(0, MAX_MESSAGE_LENGTH)));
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

function classify(status: number, message: string): Failure {
  if (status === 401) return { kind: 'unauthorised' };
  if (status === 403) return { kind: /hibernating/i.test(message) ? 'hibernating' : 'forbidden' };
  if (PERMANENT_STATUSES.includes(status)) return { kind: 'refused', message };
  return { kind: 'unreachable' };
}
