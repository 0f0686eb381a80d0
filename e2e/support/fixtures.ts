import { test as base, expect, type BrowserContext } from '@playwright/test';
import { register } from 'tsx/esm/api';

import type { PalaceServer } from '../../server/test/palace-server';
import { startCommand } from './command';
import { startPalaceServer } from './project';
import { Screens } from './screens';
import { Walk } from './walk';

export { expect };

export type Owner = Awaited<ReturnType<PalaceServer['signIn']>>;

/** The browser's own note on a 4xx, which the app is free to expect and handle. */
const REFUSED_REQUEST = /^Failed to load resource: the server responded with a status of 4/;

export async function keepSignedIn(context: BrowserContext, url: string, cookie: string) {
  const [name, value] = cookie.split('=');
  await context.addCookies([{ name, value, url }]);
}

/** The list fills as errors happen. */
export async function watchErrors(context: BrowserContext, expectedError?: RegExp) {
  const errors: string[] = [];
  context.on('weberror', event => errors.push(String(event.error().stack)));
  context.on('console', message => {
    const text = message.text();
    if (message.type() === 'error' && !REFUSED_REQUEST.test(text) && !expectedError?.test(text))
      errors.push(text);
  });
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', event =>
      console.error(`${event.violatedDirective} refused ${event.blockedURI}`),
    ),
  );
  return errors;
}

/** Fails on any uncaught error, logged error or content-policy violation. */
export const strictTest = base.extend<{ expectedError: RegExp | undefined }>({
  expectedError: [undefined, { option: true }],

  async context({ context, expectedError }, provide) {
    const errors = await watchErrors(context, expectedError);
    await provide(context);
    expect(errors, 'errors in the page').toEqual([]);
  },
});

interface Fixtures {
  /** Runs the server as people do, in place of inside the test's process. */
  builtCommand: boolean;
  /** Each test has its own. */
  server: PalaceServer;
  /** Calls the API as someone who is also signed in in the browser. */
  owner: Owner;
  screens: Screens;
  walk: Walk;
}

export const test = strictTest.extend<Fixtures & { lateImports: void }>({
  // The server imports some parts only when it needs them, which takes tsx's other loader.
  // It is off between tests: a test file that it loaded would send pages a helper that they lack.
  lateImports: [
    async ({ browserName: _ }, provide) => {
      const unregister = register();
      await provide();
      await unregister();
    },
    { auto: true },
  ],

  builtCommand: [false, { option: true }],

  async server({ builtCommand }, provide) {
    const server = await (builtCommand ? startCommand() : startPalaceServer());
    await provide(server);
    await server.close();
    expect(server.faults, 'faults in the server').toEqual([]);
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async owner({ server, context, locale }, provide) {
    const owner = await server.signIn(undefined, locale.slice(0, 2));
    await keepSignedIn(context, server.url, owner.cookie);
    await provide(owner);
  },

  screens: ({ page, hasTouch, server }, provide) =>
    provide(new Screens(page, hasTouch, server.lastMailTo)),

  walk: async ({ screens }, provide) => provide(await Walk.watching(screens)),
});
