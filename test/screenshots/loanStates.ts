import type { Schemas } from '../../src/types';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';

interface Context {
  app: AppDriver;
  server: ServerDriver;
}

/** Signs in as a seeded login and opens `path`, in which `:loanId` is their newest loan. */
export async function openAsLogin(
  { app, server }: Context,
  label: string,
  path: string
) {
  const login = await server.signInAs(label);
  const status = label === 'Paid off' ? 'closed' : 'active';
  const { items } = await server.get<{ items: Schemas['Loan'][] }>(
    `/loans?status=${status}`,
    login.token
  );
  await app.openSignedIn(login, {
    link: `gaan://${path.replace(':loanId', items[0]?.id ?? '')}`,
  });
}

/** Answers every request to `apiPath` with the refusal `code`. */
export async function refuseRequests(
  { app, server }: Context,
  apiPath: string,
  code: Schemas['ErrorCode']
) {
  await app.page.route(`${server.apiUrl}${apiPath}`, (route) =>
    route.fulfill({
      status: 422,
      headers: { 'access-control-allow-origin': '*' },
      json: { code, status: 422, fieldErrors: [] },
    })
  );
}

/** The loading, error and offline states of the screen at `path`, which fetches `apiPath`. */
export function defineQueryStates(
  name: string,
  label: string,
  path: string,
  apiPath: RegExp,
  loadedText: string | RegExp
) {
  const isApiCall = (url: URL) => apiPath.test(url.pathname);
  return {
    [`${name}-loading`]: async (context: Context) => {
      await context.app.page.route(isApiCall, () => undefined);
      await openAsLogin(context, label, path);
      await context.app.page.getByLabel('Loading').last().waitFor();
    },
    [`${name}-error`]: async (context: Context) => {
      await context.app.page.route(isApiCall, (route) =>
        route.fulfill({
          status: 500,
          headers: { 'access-control-allow-origin': '*' },
          json: { code: 'internal_error', status: 500, fieldErrors: [] },
        })
      );
      await openAsLogin(context, label, path);
      await context.app.getButton('Retry').last().waitFor();
    },
    [`${name}-offline`]: async (context: Context) => {
      await openAsLogin(context, label, path);
      await context.app.getText(loadedText).last().waitFor();
      await context.app.setDevice({ network: 'airplane' });
      await context.app.getText("You're offline").last().waitFor();
    },
  };
}

/** A state that needs only a login, a link and the text that shows it has loaded. */
export function defineLoginState(
  label: string,
  path: string,
  loadedText: string | RegExp
) {
  return async (context: Context) => {
    await openAsLogin(context, label, path);
    await context.app.getText(loadedText).last().waitFor();
  };
}
