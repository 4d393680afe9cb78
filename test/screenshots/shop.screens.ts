import { openStore } from '../e2e/support/borrowing.ts';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import { defineScreens } from './catalogue.ts';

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
    await app.page.route('**/stores?*', () => undefined);
    await openHome(app, server);
    await app.openTab('Shop');
  },
  'stores-no-match': async ({ app, server }) => {
    await openHome(app, server);
    await app.openTab('Shop');
    await app.page.getByLabel('Search stores').fill('helicopter');
    await app.getText('No store matches').waitFor();
  },
  'stores-offline': async ({ app, server }) => {
    await app.page.route('**/stores?*', (route) => route.abort());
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
  'store-error': async ({ app, server }) => {
    await openHome(app, server);
    await app.openLink('gaan://stores/00000000-0000-0000-0000-000000000000');
    await app.getButton('Retry').waitFor();
  },
});
