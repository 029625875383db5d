import { test as base, expect } from '@playwright/test';
import type { AccountOptions } from '../../stand-in/accounts/createAccount';
import { smallCourse } from '../../stand-in/smallCourse';
import type { Account, StandIn } from '../../stand-in/standIn';
import { watch } from './guard';
import {
  type Course,
  type Interceptor,
  type Servers,
  type StandInSettings,
  startServers,
} from './servers';

/** Set with `test.use`. */
interface Options {
  /** The small course, or for example `{ subjects: sampleCourse }`. */
  course: { subjects: Course };
  standInSettings: StandInSettings;
  accountOptions: AccountOptions;
}

interface Fixtures {
  servers: Servers;
  standIn: StandIn;
  account: Account;
  network: {
    /** Cuts off the API, the file host and the app's own server, for the service worker too. */
    goOffline(): Promise<void>;
    goOnline(): Promise<void>;
    /** Sees each request to the API or the file host, preflights included. Replaces the last. */
    intercept(interceptor: Interceptor): void;
  };
  /** Page errors, policy violations and requests to other hosts. Any left at the end fail the test. */
  problems: string[];
}

export const test = base.extend<Options & Fixtures>({
  course: [{ subjects: filesOrigin => smallCourse({}, filesOrigin) }, { option: true }],
  standInSettings: [{}, { option: true }],
  accountOptions: [{}, { option: true }],

  servers: async ({ course, standInSettings }, use) => {
    const servers = await startServers(course.subjects, standInSettings);
    await use(servers);
    await servers.close();
  },
  baseURL: ({ servers }, use) => use(servers.appOrigin),
  standIn: ({ servers }, use) => use(servers.standIn),
  account: ({ standIn, accountOptions }, use) => use(standIn.createAccount(accountOptions)),

  network: ({ servers: { state }, context }, use) => {
    const setOnline = (online: boolean) => {
      state.online = online;
      return context.setOffline(!online);
    };
    return use({
      goOffline: () => setOnline(false),
      goOnline: () => setOnline(true),
      intercept: interceptor => void (state.intercept = interceptor),
    });
  },

  problems: [
    async ({ context, servers }, use) => {
      const problems = await watch(context, servers.origins);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
