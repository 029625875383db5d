import type { Database as Connection } from '@sqlite.org/sqlite-wasm';
import { openApp, runApp } from '../src/app/openApp';
import type { Database } from '../src/device/database/database';
import { wasmDatabase } from '../src/device/database/wasmDatabase';
import type { Device } from '../src/device/device';
import type { HttpRequest } from '../src/device/network/network';
import type { Reminder } from '../src/device/reminders/reminders';
import type { App } from '../src/state/app';
import type { AccountOptions } from '../stand-in/accounts/createAccount';
import { smallCourse } from '../stand-in/smallCourse';
import { createStandIn, type StandInOptions } from '../stand-in/standIn';
import { virtualClock } from './virtualClock';

export interface WorldOptions extends Partial<StandInOptions> {
  account?: AccountOptions;
  start?: number;
}

/** Stands between the app and the stand-in. Throw to drop the request or its reply. */
export type Interceptor = (
  url: string,
  request: HttpRequest,
  answer: () => Promise<Response>,
) => Promise<Response>;

/**
 * The real app, less its screens, on real SQLite against the stand-in, with a clock that the test
 * moves. Only the device's other abilities are imitated. Needs sqlite-wasm as `globalThis.sqlite3`.
 */
export function createWorld({
  account: accountOptions,
  start = Date.UTC(2027, 0, 6, 9, 20),
  ...options
}: WorldOptions = {}) {
  let inFlight = 0;
  const clock = virtualClock(start, () => inFlight > 0);
  const standIn = createStandIn({
    subjects: options.subjects ?? smallCourse(),
    now: clock.now,
    exposeHeaders: true,
    ...options,
  });
  const connection: Connection = new (globalThis as any).sqlite3.oo1.DB(':memory:');
  const database = wasmDatabase(connection);
  let endProcess = () => {};

  async function serve(url: string, request: HttpRequest) {
    inFlight++;
    try {
      const response = await standIn.fetch(url, request);
      const text = await response.text();
      const { ok, status, headers } = response;
      return { ok, status, headers, text: async () => text } as Response;
    } finally {
      inFlight--;
    }
  }

  const world = {
    clock,
    standIn,
    /** The SQLite connection, for looking behind the app's back. */
    connection,
    account: standIn.createAccount(accountOptions),
    app: undefined as unknown as App,

    online: true,
    /** The device's clock minus the service's. */
    skew: 0,
    intercept: ((_url, _request, answer) => answer()) as Interceptor,
    /** Called before each transaction. Throw to fail it. */
    beforeWrite: (() => {}) as (...args: Parameters<Database['transact']>) => void,
    /** Called once a transaction is on disk, before the app hears of it. */
    afterWrite: (() => {}) as (...args: Parameters<Database['transact']>) => void,
    requests: [] as { method: string; url: string; body?: any }[],
    token: null as string | null,
    cachedFiles: new Set<string>(),
    played: [] as string[],
    spoken: [] as { text: string; rate: number }[],
    reminders: { permitted: true, scheduled: [] as Reminder[] },

    /** Starts the app, killing the one that is running, and lets it do all that takes no time. */
    async launch() {
      world.kill();
      world.app = await openApp(createDevice(), { apiUrl: standIn.apiUrl });
      runApp(world.app);
      await clock.idle();
      return world.app;
    },

    /** From now on, nothing that the running app does reaches the disk, the network or a timer. */
    kill: () => endProcess(),

    /** Launches, connects and completes the first sync. */
    async connect(token?: string) {
      const app = await world.launch();
      const result = await app.account.connect(token ?? world.account.token);
      if (result.outcome !== 'connected') throw new Error(`Could not connect: ${result.outcome}`);
      await clock.until(app.syncing.upload());
      return app;
    },

    sync: (): Promise<void> => clock.until(world.app.syncing.sync()),
  };

  function createDevice(): Device {
    let alive = true;
    endProcess = () => void (alive = false);
    const whileAlive =
      <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
      async (...args: Args): Promise<Result> => {
        const never = () => new Promise<never>(() => {});
        if (!alive) return never();
        const result = await call(...args);
        return alive ? result : never();
      };
    const fetchFile = async (url: string) => {
      if (world.online) world.cachedFiles.add(url);
      return world.cachedFiles.has(url);
    };
    return {
      clock: {
        now: () => clock.now() + world.skew,
        after: (delay, callback) => clock.after(delay, () => alive && callback()),
      },
      http: whileAlive(async (url, request) => {
        if (!world.online) throw new TypeError('Network request failed');
        world.requests.push({
          method: request.method,
          url,
          body: request.body && JSON.parse(request.body),
        });
        return world.intercept(url, request, () => serve(url, request));
      }),
      openDatabase: async () => ({
        query: whileAlive(database.query) as Database['query'],
        transact: whileAlive(async statements => {
          world.beforeWrite(statements);
          if (!alive) return;
          await database.transact(statements);
          world.afterWrite(statements);
        }),
      }),
      secrets: {
        readToken: whileAlive(async () => world.token),
        writeToken: whileAlive(async token => void (world.token = token)),
        deleteToken: whileAlive(async () => void (world.token = null)),
      },
      files: {
        recording: async url => ((await fetchFile(url)) ? url : null),
        cachedRecordings: async () => url => world.cachedFiles.has(url),
        image: async url => ((await fetchFile(url)) ? { kind: 'link', url } : null),
        clear: async () => world.cachedFiles.clear(),
      },
      audio: { play: async location => void world.played.push(location), stop() {} },
      speech: {
        speak: async (text, rate) => (world.spoken.push({ text, rate }), 'speaking'),
        stop: async () => {},
        voiceInstructions: 'Install a voice.',
        openVoiceInstaller: null,
      },
      reminders: {
        supported: true,
        isPermitted: async () => world.reminders.permitted,
        requestPermission: async () => world.reminders.permitted,
        openSystemSettings: async () => {},
        schedule: async reminders => void (world.reminders.scheduled = reminders),
        clear: async () => void (world.reminders.scheduled = []),
        onOpened: () => () => {},
      },
    };
  }

  return world;
}

export type World = ReturnType<typeof createWorld>;
