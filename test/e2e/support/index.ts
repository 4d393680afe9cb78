import { test as base, expect, type BrowserContext } from '@playwright/test';
import { AppDriver } from './AppDriver.ts';
import { startBackend, type Backend } from './backend.ts';
import { ServerDriver } from './ServerDriver.ts';

const BACKEND_TIMEOUT_MS = 200_000;

interface TestFixtures {
  app: AppDriver;
  /** Opens another device with its own storage, for a second person. */
  createApp(viewport?: { width: number; height: number }): Promise<AppDriver>;
  checkPageErrors: void;
}

interface WorkerFixtures {
  backend: Backend;
  server: ServerDriver;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: BACKEND_TIMEOUT_MS },
  ],
  server: [
    ({ backend }, use) => use(new ServerDriver(backend.apiUrl)),
    { scope: 'worker' },
  ],
  app: async ({ page, server, backend }, use) => {
    await server.post('/dev/settings', {
      autoSettle: true,
      autoDisburse: true,
      gatewayBehavior: 'accept',
    });
    await use(new AppDriver(page, server, backend.previewUrl));
  },
  createApp: async ({ browser, server, backend }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (viewport) => {
      const context = await browser.newContext(viewport && { viewport });
      contexts.push(context);
      return new AppDriver(await context.newPage(), server, backend.previewUrl);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  checkPageErrors: [
    async ({ page }, use) => {
      const errors: string[] = [];
      page.on('pageerror', (error) =>
        errors.push(error.stack ?? error.message)
      );
      await use();
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
export type { AppDriver, ServerDriver };
export { createPhoneNumber, type Borrower } from './ServerDriver.ts';
