import { acceptShownQuote, openCashQuote } from '../e2e/support/borrowing.ts';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import { defineScreens } from './catalogue.ts';
import { failRequests, hangRequests } from './supportSetup.ts';

const ACCOUNT_URL = /\/account$/;
const DISBURSEMENT_URL = /\/disbursement$/;

async function openCashLoan(app: AppDriver, server: ServerDriver) {
  await app.openSignedIn(await server.createApprovedBorrower(), {
    link: 'gaan://cash',
  });
}

async function showCashLoan(app: AppDriver, server: ServerDriver) {
  await openCashLoan(app, server);
  await app.getText('You receive').waitFor();
}

async function acceptCashLoan(app: AppDriver, server: ServerDriver) {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower);
  await openCashQuote(app, '15,000');
  await acceptShownQuote(app, borrower);
}

async function showDisbursement(
  app: AppDriver,
  server: ServerDriver,
  text: string
) {
  await acceptCashLoan(app, server);
  await app.getText(text).waitFor();
}

defineScreens('cash', {
  'amount': ({ app, server }) => showCashLoan(app, server),
  'amount-over-limit': async ({ app, server }) => {
    await showCashLoan(app, server);
    await app.getField('How much do you need?').fill('150,000.00');
    await app.getText('₱134,310.00').waitFor();
    await app.page.keyboard.press('End');
  },
  'amount-offline': async ({ app, server }) => {
    await showCashLoan(app, server);
    await app.setDevice({ network: 'airplane' });
  },
  'amount-loading': async ({ app, server }) => {
    await hangRequests(app, ACCOUNT_URL);
    await openCashLoan(app, server);
    await app.getText('Cash loan').last().waitFor();
  },
  'amount-error': async ({ app, server }) => {
    await failRequests(app, ACCOUNT_URL);
    await openCashLoan(app, server);
    await app.getButton('Retry').last().waitFor();
  },
  'disbursement-loading': async ({ app, server }) => {
    await hangRequests(app, DISBURSEMENT_URL);
    await acceptCashLoan(app, server);
    await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
  },
  'disbursement-error': async ({ app, server }) => {
    await failRequests(app, DISBURSEMENT_URL);
    await showDisbursement(app, server, 'Retry');
  },
  'sending': async ({ app, server }) => {
    await server.post('/dev/settings', { autoDisburse: false });
    await showDisbursement(app, server, 'Sending your cash');
  },
  'failed': async ({ app, server }) => {
    await server.post('/dev/settings', { gatewayBehavior: 'refuse' });
    await showDisbursement(app, server, "We couldn't send your cash");
  },
  'sent': ({ app, server }) =>
    showDisbursement(app, server, 'Your cash is sent'),
});
