import { inspect } from 'node:util';
import { smallCourse } from '../../stand-in/smallCourse';
import { createStandIn, type StandInOptions } from '../../stand-in/standIn';
import { hidingHeaders, reply, tampering } from '../../testing/syncScenes';
import { virtualClock } from '../../testing/virtualClock';
import type { Interceptor } from '../../testing/world';
import type { HttpRequest } from '../device/network/network';
import { HOUR, MINUTE, SECOND } from '../domain/time';
import { failureOf } from './courseError';
import { createServiceClock } from './serviceClock';
import { createWaniKaniClient } from './waniKaniClient';

const START = Date.UTC(2027, 0, 6, 9, 20, 10);
const UNREACHABLE = { kind: 'unreachable' };

function connect({ skew = 0, ...options }: Partial<StandInOptions> & { skew?: number } = {}) {
  const time = virtualClock(START, () => false);
  const standIn = createStandIn({ subjects: smallCourse(), now: time.now, ...options });
  const account = standIn.createAccount();
  const clock = createServiceClock({ now: () => time.now() + skew, after: time.after }, 0);
  const network = {
    sent: [] as (HttpRequest & { url: string })[],
    intercept: ((_url, _request, answer) => answer()) as Interceptor,
  };
  const api = createWaniKaniClient({
    apiUrl: standIn.apiUrl,
    token: account.token,
    clock,
    http(url, request) {
      network.sent.push({ url, ...request });
      return network.intercept(url, request, () => standIn.fetch(url, request));
    },
  });
  account.arrange({ due: [1], lessons: [2] });
  const review = { assignmentId: account.assignment(1)!.id, wrongMeaning: 1, wrongReading: 0 };
  return { time, standIn, account, clock, network, api, review: { ...review, doneAt: null } };
}

const failure = (call: Promise<unknown>) => call.then(() => 'succeeded', failureOf);

const untilAborted = ({ signal }: HttpRequest) =>
  new Promise<never>((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

test('each request carries the token and the revision, and a write its JSON type', async () => {
  const { api, account, network, review } = connect();
  await api.learner();
  await api.submitReview(review);
  const common = { Authorization: `Bearer ${account.token}`, 'Wanikani-Revision': '20170710' };
  expect(network.sent.map(request => request.headers)).toEqual([
    common,
    { ...common, 'Content-Type': 'application/json; charset=utf-8' },
  ]);
});

describe('the time-out', () => {
  const noReply: Interceptor = (_url, request) => untilAborted(request);
  const stalledBody: Interceptor = async (_url, request) =>
    ({ ...reply(200, ''), text: () => untilAborted(request) }) as Response;

  test.each([
    ['no reply', 'assignments', noReply],
    ['a stalled body', 'assignments', stalledBody],
    ['no page of subjects', 'subjects', noReply],
    ['a stalled page of subjects', 'subjects', stalledBody],
  ] as const)('gives up on %s after 15 seconds', async (_, collection, stall) => {
    const { api, network, time } = connect();
    network.intercept = stall;
    expect(await time.until(failure(api.page(collection, {})))).toEqual(UNREACHABLE);
    expect(time.now() - START).toBe(15 * SECOND);
  });

  test('lets a page of subjects through a slow connection at the second try', async () => {
    const { api, network, time } = connect();
    // A phone's `fetch` settles only once the whole body has come.
    network.intercept = async (_url, request, answer) => {
      const response = await answer();
      const whole = reply(response.status, await response.text());
      await Promise.race([
        new Promise<void>(end => time.after(MINUTE, end)),
        untilAborted(request),
      ]);
      return whole;
    };
    const subjects = () => time.until(failure(api.page('subjects', {})));
    expect([await subjects(), await subjects()]).toEqual([UNREACHABLE, 'succeeded']);
    expect(await time.until(failure(api.learner()))).toEqual(UNREACHABLE);
  });
});

describe('the rate limit', () => {
  test.each([0, 3 * HOUR, -10 * MINUTE])(
    'is waited out by the service’s clock, with the device’s %d ms out',
    async skew => {
      const { api, account } = connect({ skew });
      account.spendRateLimit();
      expect(await failure(api.learner())).toEqual({ kind: 'rate-limited', wait: 51 * SECOND });
    },
  );

  test('is not run into once a reply has said that nothing is left', async () => {
    const { api, account, network, time } = connect();
    account.spendRateLimit(59);
    await api.learner();
    expect(await failure(api.learner())).toEqual({ kind: 'rate-limited', wait: 51 * SECOND });
    expect(network.sent).toHaveLength(1);
    time.jump(51 * SECOND);
    expect(await failure(api.learner())).toBe('succeeded');
  });

  const resetIn = (seconds: number) => ({ 'RateLimit-Reset': `${START / SECOND + seconds}` });
  test.each([
    ['no headers', {}, 60],
    ['a reset that is not a number', { 'RateLimit-Reset': 'soon' }, 60],
    ['a reset but no date', resetIn(20), 21],
    ['no date, and a reset long past by a fast clock', resetIn(-600), 60],
    ['no date, and a reset far off by a slow clock', resetIn(600), 60],
  ])('is waited out with %s', async (_, headers, seconds) => {
    const { api, network } = connect();
    network.intercept = async () => reply(429, '<h1>Slow down</h1>', headers);
    expect(await failure(api.learner())).toEqual({ kind: 'rate-limited', wait: seconds * SECOND });
  });

  test('with no headers, ends a minute after the first of the 60 requests that spent it', async () => {
    const { api, network, time } = connect();
    network.intercept = hidingHeaders;
    for (let count = 0; count < 60; count++) {
      await api.learner();
      time.jump(SECOND / 2);
    }
    expect(await failure(api.learner())).toEqual({ kind: 'rate-limited', wait: 30 * SECOND });
    expect(await failure(api.learner())).toEqual({ kind: 'rate-limited', wait: MINUTE });
  });
});

test.each([
  [401, { error: 'Unauthorized. Nice try.' }, { kind: 'unauthorised' }],
  [401, '', { kind: 'unauthorised' }],
  [403, { error: 'The user is hibernating' }, { kind: 'hibernating' }],
  [403, { error: 'Forbidden' }, { kind: 'forbidden' }],
  [404, '', { kind: 'refused', message: '' }],
  [422, { error: 'Record invalid' }, { kind: 'refused', message: 'Record invalid' }],
  [500, { error: 'Internal Server Error' }, UNREACHABLE],
  [503, '', UNREACHABLE],
  [502, '<html>Bad gateway</html>', UNREACHABLE],
  // These come from something in between, and say nothing of the token or the work.
  [401, '<html>Sign in to this network</html>', UNREACHABLE],
  [404, '<html>Not found</html>', UNREACHABLE],
  [302, '', UNREACHABLE],
  [201, '', UNREACHABLE],
])('%d with %j is %j', async (status, body, expected) => {
  const { api, network, review } = connect();
  network.intercept = async () => reply(status, body);
  expect(await failure(api.submitReview(review))).toEqual(expected);
});

test('the token is in no error, even when the network or the service repeats it', async () => {
  const { api, account, network, review } = connect();
  const echoes: Interceptor[] = [
    (_url, { headers }) => Promise.reject(new TypeError(`Bad header: ${headers.Authorization}`)),
    async (_url, { headers }) => reply(422, { error: `Refused: ${headers.Authorization}` }),
    async (_url, { headers }) => reply(200, { data: headers.Authorization }),
  ];
  for (network.intercept of echoes) {
    const error = await api.submitReview(review).catch(thrown => thrown);
    expect(failureOf(error)).not.toBeNull();
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(account.token);
  }
});

describe('the next page', () => {
  test.each([
    (origin: string) => `https://elsewhere.invalid/v2/subjects?from=${origin}/`,
    (origin: string) => `${origin}@elsewhere.invalid/v2/subjects`,
    (origin: string) => `${origin}.elsewhere.invalid/v2/subjects`,
    (origin: string) => `${origin.replace('http:', 'https:')}/v2/subjects`,
    () => '//elsewhere.invalid/v2/subjects',
  ])('is not asked for from another origin (%#)', async elsewhere => {
    const { api, network, standIn } = connect({ pageSize: 10 });
    const origin = new URL(standIn.apiUrl).origin;
    network.intercept = tampering(/subjects/, json => (json.pages.next_url = elsewhere(origin)));
    const { next } = await api.page('subjects', {});
    network.intercept = async () => reply(500, '');
    expect(await failure(next!())).toEqual(UNREACHABLE);
    expect(network.sent).toHaveLength(1);
  });

  test.each([
    ['itself', (json: any, url: string) => (json.pages.next_url = url)],
    ['the first', (json: any, url: string) => (json.pages.next_url ??= url.split('?')[0])],
    ['an empty one for ever', (json: any) => (json.data = [])],
  ])('ends when it is %s', async (_, edit) => {
    const { api, network } = connect({ pageSize: 20, rateLimit: 10 });
    network.intercept = tampering(/subjects/, edit);
    const follow = async () => {
      for (let page = await api.page('subjects', {}); page.next;) page = await page.next();
    };
    expect(await failure(follow())).toEqual(UNREACHABLE);
  });
});

describe('the service’s time', () => {
  test.each([-5 * HOUR, -3 * MINUTE, 3 * MINUTE, 5 * HOUR])(
    'is learned from any reply’s date, with the device %d ms out',
    async skew => {
      const { api, clock } = connect({ skew });
      await api.learner();
      expect(Math.abs(clock.now() - START)).toBeLessThanOrEqual(SECOND);
    },
  );

  test('is not taken from a gateway’s page', async () => {
    const { api, clock, network } = connect();
    network.intercept = async () => reply(502, '<html>', { Date: new Date(0).toUTCString() });
    await failure(api.learner());
    expect(clock.now()).toBe(START);
  });

  test('is learned from a review, when no header can be read', async () => {
    const { api, clock, network, review } = connect({ skew: 7 * MINUTE });
    network.intercept = hidingHeaders;
    await api.submitReview(review);
    expect(Math.abs(clock.now() - START)).toBeLessThanOrEqual(15 * SECOND);
  });

  test.each(['dueReport', 'submitReview'] as const)(
    'is not set back by a reply to %s that waited while the device slept',
    async call => {
      const { api, clock, network, review, time } = connect();
      network.intercept = async (_url, _request, answer) => {
        const response = await answer();
        time.jump(8 * HOUR);
        return response;
      };
      await api[call](review);
      expect(clock.now()).toBe(time.now());
    },
  );
});
