import { acceptShownQuote, openCashQuote } from '../e2e/support/borrowing.ts';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import { defineScreens } from './catalogue.ts';

async function openCashLoan(app: AppDriver, server: ServerDriver) {
  await app.openSignedIn(await server.createApprovedBorrower(), {
    link: 'gaan://cash',
  });
  await app.getText('You receive').waitFor();
}

async function showDisbursement(
  app: AppDriver,
  server: ServerDriver,
  title: string
) {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower);
  await openCashQuote(app, '15,000');
  await acceptShownQuote(app, borrower);
  await app.getText(title).waitFor();
}

defineScreens('cash', {
  'amount': ({ app, server }) => openCashLoan(app, server),
  'amount-over-limit': async ({ app, server }) => {
    await openCashLoan(app, server);
    await app.getField('How much do you need?').fill('150,000.00');
  },
  'amount-offline': async ({ app, server }) => {
    await openCashLoan(app, server);
    await app.setDevice({ network: 'airplane' });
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
