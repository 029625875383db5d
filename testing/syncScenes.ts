import { dueQuery, startReviews } from '../src/state/sessions';
import { uploadLogQuery } from '../src/state/uploads';
import { CACHE_TABLES } from '../src/storage/cache';
import { finishSession } from './studying';
import { createWorld, type Interceptor, type World, type WorldOptions } from './world';

export const oneTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

/** Connected and synced, with these subjects due and nothing else to do. */
export async function worldWithDue(due: number[], options: WorldOptions = {}) {
  const world = createWorld(options);
  world.account.arrange({ due, clearOthers: true });
  await world.connect();
  return world;
}

/** Answers all that is due with no network, which is then back. Nothing has been sent. */
export async function reviewOffline(world: World) {
  world.online = false;
  await startReviews(world.app);
  await finishSession(world.app);
  await world.clock.idle();
  world.online = true;
}

export const rowsOf = (world: World, sql: string): any[] =>
  JSON.parse(JSON.stringify(world.connection.selectObjects(sql)));

export const cacheOf = (world: World) =>
  Object.fromEntries(
    ['learner', ...CACHE_TABLES].map(table => [table, rowsOf(world, `SELECT * FROM ${table}`)]),
  );

export const statusOf = (world: World) => world.app.syncing.store.getState();
export const logOf = (world: World) => uploadLogQuery.load(world.app);

export const dueIn = async (world: World) =>
  (await dueQuery.load(world.app)).map(item => item.subjectId).sort((a, b) => a - b);

/** The cache holds what a device that connects now would download. It spends the rate limit. */
export async function expectCacheToBeCurrent(world: World) {
  const newcomer = createWorld({ start: world.clock.now() });
  newcomer.intercept = (url, request) =>
    world.standIn.fetch(url, request).then(async response => {
      const { ok, status, headers } = response;
      const text = await response.text();
      return { ok, status, headers, text: async () => text } as Response;
    });
  await newcomer.connect(world.token!);
  expect(cacheOf(world)).toEqual(cacheOf(newcomer));
}

/** Like a `Response`, but read without waiting on real time. */
export const reply = (status: number, body: unknown, headers: HeadersInit = {}) =>
  ({
    status,
    ok: status < 300,
    headers: new Headers(headers),
    text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
  }) as Response;

/** Lets `edit` change the JSON of each reply whose address matches. */
export const tampering =
  (address: RegExp, edit: (json: any, url: string) => unknown): Interceptor =>
  async (url, _request, answer) => {
    const response = await answer();
    if (!address.test(url)) return response;
    const json = JSON.parse(await response.text());
    edit(json, url);
    return reply(response.status, json, response.headers);
  };

/** As in a browser that is allowed to read none of the service's headers. */
export const hidingHeaders: Interceptor = async (_url, _request, answer) => {
  const response = await answer();
  return reply(response.status, await response.text());
};
