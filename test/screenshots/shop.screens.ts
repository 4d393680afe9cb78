import { openStore } from '../e2e/support/borrowing.ts';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import { createStore } from '../server/fixtures/origination.ts';
import { defineScreens } from './catalogue.ts';
import { failRequests, hangRequests, stubRequests } from './supportSetup.ts';

const STORE_LINK = 'gaan://stores/00000000-0000-0000-0000-000000000000';
const STORES_URL = /\/stores\?/;
const STORE_URL = /\/stores\/[\w-]+$/;

async function openHome(app: AppDriver, server: ServerDriver) {
  await app.openSignedIn(await server.createApprovedBorrower({ tier: 2 }));
  await app.getText('No loans yet').waitFor();
}

defineScreens('shop', {
  'stores': async ({ app, server }) => {
    await openHome(app, server);
    await app.openTab('Shop');
    await app.getText('Amihan Cooling').waitFor();
  },
  'stores-loading': async ({ app, server }) => {
    await hangRequests(app, STORES_URL);
    await openHome(app, server);
    await app.openTab('Shop');
  },
  'stores-no-match': async ({ app, server }) => {
    await openHome(app, server);
    await app.openTab('Shop');
    await app.page.getByLabel('Search stores').fill('helicopter');
    await app.getText('No store matches').waitFor();
  },
  'stores-empty': async ({ app, server }) => {
    await stubRequests(app, STORES_URL, { items: [], nextCursor: null });
    await stubRequests(app, /\/offers$/, {
      deals: [],
      cashMonthlyRate: '0.0690',
    });
    await openHome(app, server);
    await app.openTab('Shop');
    await app.getText('No partner stores yet').waitFor();
  },
  'stores-error': async ({ app, server }) => {
    await failRequests(app, STORES_URL);
    await openHome(app, server);
    await app.openTab('Shop');
    await app.getButton('Retry').waitFor();
  },
  'stores-offline': async ({ app, server }) => {
    await app.page.route(STORES_URL, (route) => route.abort());
    await openHome(app, server);
    await app.setDevice({ network: 'airplane' });
    await app.openTab('Shop');
    await app.getButton('Retry').waitFor();
  },
  'store': async ({ app, server }) => {
    await openHome(app, server);
    await openStore(app, 'Tahanan Appliances');
  },
  'store-price-error': async ({ app, server }) => {
    await openHome(app, server);
    await openStore(app, "Niño's Kitchen & Home");
    await app.getField('Price').fill('150,000.00');
    await app.getButton('See my plan').click();
  },
  'store-loading': async ({ app, server }) => {
    await hangRequests(app, STORE_URL);
    await openHome(app, server);
    await app.openLink(STORE_LINK);
    await app.getText('Buy on installment').waitFor();
  },
  'store-no-deals': async ({ app, server }) => {
    await stubRequests(app, STORE_URL, createStore({ deals: [] }));
    await openHome(app, server);
    await app.openLink(STORE_LINK);
    await app.getText('No deals right now').waitFor();
  },
  'store-offline': async ({ app, server }) => {
    await openHome(app, server);
    await openStore(app, 'Tahanan Appliances');
    await app.setDevice({ network: 'airplane' });
  },
  'store-error': async ({ app, server }) => {
    await openHome(app, server);
    await app.openLink(STORE_LINK);
    await app.getButton('Retry').waitFor();
  },
});
