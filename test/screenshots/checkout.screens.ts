import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import {
  acceptStoreRequest,
  createCashier,
  startSale,
} from '../e2e/support/scan.ts';
import { defineScreens } from './catalogue.ts';
import { failRequests, hangRequests } from './supportSetup.ts';

interface Context {
  app: AppDriver;
  server: ServerDriver;
}

const SALE_URL = /\/checkout\/sales\/[\w-]+$/;
const SALES_URL = /\/checkout\/(sales|summary)\?/;
const STORE_REQUEST_URL = /\/store-requests\/scans$/;

async function openCashier({ app, server }: Context) {
  await app.openSignedIn(await createCashier(server));
}

async function openSale(context: Context) {
  await openCashier(context);
  return startSale(context.app);
}

async function openAcceptedSale(context: Context) {
  const { app, server } = context;
  const code = await openSale(context);
  await acceptStoreRequest(server, await server.createApprovedBorrower(), code);
  await app.getText('Collect from the customer').waitFor();
}

async function openHandedOverSale(context: Context) {
  await openAcceptedSale(context);
  await context.app.getButton('Confirm handover').click();
  await context.app.getButton('Yes, handed over').click();
  await context.app.getText('Item handed over').waitFor();
}

/** Opens a sale from the day's list, so that it is not in the cache. */
async function openListedSale({ app, server }: Context) {
  const cashier = await createCashier(server);
  const sale = { itemName: 'Washing machine', price: '18500.00' };
  await server.post('/checkout/sales', sale, cashier.token);
  await app.openSignedIn(cashier);
  await app.openTab('Sales');
  await app
    .getButton(/^Washing machine/)
    .first()
    .click();
}

async function openSales(context: Context) {
  await openCashier(context);
  await context.app.openTab('Sales');
}

async function openStoreRequest({ app, server }: Context, code: string) {
  const link = `gaan://store-request/${code}`;
  await app.openSignedIn(await server.createApprovedBorrower(), { link });
}

defineScreens('checkout', {
  'new-sale': async (context) => {
    await openCashier(context);
    await context.app.getField('Item').waitFor();
  },
  'new-sale-error': async (context) => {
    await openCashier(context);
    await context.app.getField('Item').fill('Kettle');
    await context.app.getField('Price').fill('499');
    await context.app.getButton('Show QR').click();
    await context.app.page.getByRole('alert').waitFor();
  },
  'new-sale-slow': async (context) => {
    await hangRequests(context.app, /\/checkout\/sales$/);
    await openCashier(context);
    await context.app
      .getField('Item')
      .fill('Split-type inverter aircon, 2.5 HP');
    await context.app.getField('Price').fill('150,000');
    await context.app.getButton('Show QR').click();
  },
  'new-sale-offline': async (context) => {
    await openCashier(context);
    await context.app.getField('Item').waitFor();
    await context.app.setDevice({ network: 'airplane' });
  },
  'sale-loading': async (context) => {
    await hangRequests(context.app, SALE_URL);
    await openListedSale(context);
    await context.app.page.getByLabel('Loading').last().waitFor();
  },
  'sale-error': async (context) => {
    await failRequests(context.app, SALE_URL);
    await openListedSale(context);
    await context.app.getButton('Retry').waitFor();
  },
  'sale-choosing': async (context) => {
    const code = await openSale(context);
    const { token } = await context.server.createApprovedBorrower();
    await context.server.post('/store-requests/scans', { code }, token);
    await context.app.getText('Customer is choosing a plan').waitFor();
  },
  'sale-cancelled': async (context) => {
    await openSale(context);
    await context.app.getButton('Cancel this sale').click();
    await context.app.getButton('Yes, cancel it').click();
    await context.app.getButton('Done').waitFor();
  },
  'sale-accepted': openAcceptedSale,
  'sale-offline': async (context) => {
    await openAcceptedSale(context);
    await context.app.setDevice({ network: 'airplane' });
  },
  'sale-handover-sheet': async (context) => {
    await openAcceptedSale(context);
    await context.app.getButton('Confirm handover').click();
  },
  'sale-handed-over': openHandedOverSale,
  'sale-returned': async (context) => {
    await openHandedOverSale(context);
    await context.app.getButton('Record a return').click();
    await context.app.getButton('Yes, record it').click();
    await context.app.getText('Refund to the customer').waitFor();
  },
  'redeem': async (context) => {
    await openCashier(context);
    await context.app.openTab('Redeem');
    await context.app.getButton('Allow camera').click();
  },
  'redeem-offline': async (context) => {
    await openCashier(context);
    await context.app.openTab('Redeem');
    await context.app.setDevice({ network: 'airplane' });
  },
  'redeem-typed-error': async (context) => {
    await openCashier(context);
    await context.app.openTab('Redeem');
    await context.app.getButton('Type the code').click();
    await context.app.getField('Code').fill('7KQ4-92MX');
    await context.app.getButton('Continue').click();
    await context.app.page.getByRole('alert').waitFor();
  },
  'sales': async (context) => {
    await openHandedOverSale(context);
    await context.app.getButton('Done').click();
    await context.app.openTab('Sales');
    await context.app.getText('Completed').first().waitFor();
  },
  'sales-loading': async (context) => {
    await hangRequests(context.app, SALES_URL);
    await openSales(context);
    await context.app.page.getByLabel('Loading').last().waitFor();
  },
  'sales-error': async (context) => {
    await failRequests(context.app, SALES_URL);
    await openSales(context);
    await context.app.getButton('Retry').waitFor();
  },
  'sales-offline': async (context) => {
    await openSales(context);
    await context.app.getText('Collected at the store').waitFor();
    await context.app.setDevice({ network: 'airplane' });
  },
  'sales-empty': async (context) => {
    await openSales(context);
    await context.app.getButton('Previous day').click();
    await context.app.getText('No sales on this day').waitFor();
  },
  'account': async (context) => {
    await openCashier(context);
    await context.app.openTab('Account');
  },
  'store-request': async (context) => {
    await openStoreRequest(context, await openSale(context));
    await context.app.getText('Cheapest').waitFor();
  },
  'store-request-loading': async (context) => {
    await hangRequests(context.app, STORE_REQUEST_URL);
    await openStoreRequest(context, '00000000');
    await context.app.getText('Choose a plan').waitFor();
  },
  'store-request-error': async (context) => {
    await failRequests(context.app, STORE_REQUEST_URL);
    await openStoreRequest(context, '00000000');
    await context.app.getButton('Retry').waitFor();
  },
  'store-request-offline': async (context) => {
    await openStoreRequest(context, await openSale(context));
    await context.app.getText('Cheapest').waitFor();
    await context.app.setDevice({ network: 'airplane' });
  },
  'store-request-unknown': async (context) => {
    await openStoreRequest(context, '00000000');
    await context.app.getButton('Scan again').waitFor();
  },
});
