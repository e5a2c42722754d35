import { test as base, expect } from '@playwright/test';
import getPort from 'get-port';
import { createTestEnvironment } from '../../../server/__tests__/support/environment';
import { createClinic } from '../../../server/__tests__/support/fixtures';
import { createStorageState } from '../../../server/dev/chromium';
import { startServerProcess } from '../../../server/dev/serverProcess';

export const test = base.extend({
  /** The production build, with its own database and SMTP catcher, shared by a worker's tests. */
  server: [
    async ({ browserName: _browserName }, use) => {
      const environment = await createTestEnvironment();
      const port = await getPort({ host: '127.0.0.1' });
      const settings = {
        ...environment.settings,
        PORT: String(port),
        PUBLIC_URL: `http://127.0.0.1:${port}`,
      };
      let serverProcess = await startServerProcess(settings);
      await use({
        ...environment,
        url: serverProcess.url,
        /** Stops the server, awaits `whileStopped`, and starts it again on the same port. */
        restart: async (whileStopped) => {
          await serverProcess.stop();
          try {
            await whileStopped();
          } finally {
            serverProcess = await startServerProcess(settings);
          }
        },
      });
      await serverProcess.stop();
      await environment.dispose();
    },
    { scope: 'worker' },
  ],

  clinic: async ({ server }, use) => use(await createClinic(server)),

  /**
   * Opens `path` in a new browser context, signed in as `member` if one is given. The test fails
   * on an uncaught exception or a Content-Security-Policy violation in any such page.
   */
  openDevice: async ({ browser, server }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (path, { member, allowsPageErrors, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: createStorageState(server.url, member?.sessionToken),
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => allowsPageErrors || pageErrors.push(error.stack));
      page.on(
        'console',
        (message) =>
          /Content.Security.Policy/.test(message.text()) && pageErrors.push(message.text()),
      );
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
