import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';

export interface Context {
  app: AppDriver;
  server: ServerDriver;
}

/** Leaves every request whose path matches `apiPath` unanswered. */
export async function stallRequests(app: AppDriver, apiPath: RegExp) {
  await app.page.route(
    (url) => apiPath.test(url.pathname),
    () => undefined
  );
}

/** Answers every request whose path matches `apiPath` with a server error. */
export async function failRequests(app: AppDriver, apiPath: RegExp) {
  await app.page.route(
    (url) => apiPath.test(url.pathname),
    (route) =>
      route.fulfill({
        status: 500,
        headers: { 'access-control-allow-origin': '*' },
        json: { code: 'internal_error', status: 500, fieldErrors: [] },
      })
  );
}

export async function disconnectDevice(app: AppDriver) {
  await app.setDevice({ network: 'airplane' });
  await app.getText("You're offline").last().waitFor();
}

/** The loading and error states of the screen that `openScreen` shows, which fetches `apiPath`. */
export function defineFetchStates(
  name: string,
  apiPath: RegExp,
  openScreen: (context: Context) => Promise<unknown>
) {
  return {
    [`${name}-loading`]: async (context: Context) => {
      await stallRequests(context.app, apiPath);
      await openScreen(context);
      await context.app.page.getByLabel('Loading').last().waitFor();
    },
    [`${name}-error`]: async (context: Context) => {
      await failRequests(context.app, apiPath);
      await openScreen(context);
      await context.app.getButton('Retry').last().waitFor();
    },
  };
}
