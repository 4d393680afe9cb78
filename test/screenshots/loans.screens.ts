import type { Schemas } from '../../src/types';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import {
  createCashLoan,
  createZeroInterestLoan,
} from '../e2e/support/loans.ts';
import { createCreditPurchase } from '../e2e/support/scan.ts';
import { defineScreens } from './catalogue.ts';
import {
  defineLoginState,
  defineQueryStates,
  openAsLogin,
} from './loanStates.ts';

const LOAN = 'loans/:loanId';
const CERTIFICATE = 'loans/:loanId/certificate';

/** Shows a real loan with some fields replaced, for stages that the fakes leave within seconds. */
function defineStage(changes: Partial<Schemas['Loan']>, loadedText: string) {
  return async ({ app, server }: { app: AppDriver; server: ServerDriver }) => {
    const borrower = await server.createApprovedBorrower();
    const loanId = await createZeroInterestLoan(server, borrower);
    const loan = await server.get<Schemas['Loan']>(
      `/loans/${loanId}`,
      borrower.token
    );
    await app.page.route(`${server.apiUrl}/loans/${loanId}`, async (route) =>
      route.fulfill({
        response: await route.fetch(),
        json: { ...loan, nextDueDate: null, disbursedAt: null, ...changes },
      })
    );
    await app.openSignedIn(borrower, { link: `gaan://loans/${loanId}` });
    await app.getText(loadedText).waitFor();
  };
}

async function openListWithEveryProduct({
  app,
  server,
}: {
  app: AppDriver;
  server: ServerDriver;
}) {
  const borrower = await server.createApprovedBorrower({
    creditLimit: '150000.00',
  });
  await createCreditPurchase(server, borrower, { amount: '1240.00' });
  await createCashLoan(server, borrower, '120000.00');
  await createZeroInterestLoan(
    server,
    borrower,
    'Two-door inverter refrigerator, 7 cu ft'
  );
  await app.openSignedIn(borrower, { link: 'gaan://loans' });
  await app.getText('No interest').waitFor();
}

defineScreens('loans', {
  'list': openListWithEveryProduct,
  'list-empty': defineLoginState('Approved', 'loans', 'No active loans'),
  'list-closed': async (context) => {
    await openAsLogin(context, 'Paid off', 'loans');
    await context.app.getText('Closed').click();
    await context.app.getText('Paid off').waitFor();
  },
  'list-closed-empty': async (context) => {
    await openAsLogin(context, 'Approved', 'loans');
    await context.app.getText('Closed').click();
    await context.app.getText('No closed loans yet').waitFor();
  },
  'loan-due': defineLoginState('Due', LOAN, 'Left to pay'),
  'loan-savings': defineLoginState('Paying', LOAN, /^Pay off and save/),
  'loan-overdue': defineLoginState('Overdue', LOAN, /to catch up$/),
  'loan-closed': defineLoginState('Paid off', LOAN, 'Fully paid'),
  'loan-payments': async (context) => {
    await openAsLogin(context, 'Due', LOAN);
    await context.app.getText('Payments').click();
  },
  'loan-long-name-no-payments': async (context) => {
    await openListWithEveryProduct(context);
    await context.app.getButton(/^Two-door/).click();
    await context.app.getText('Payments').click();
    await context.app.getText('No payments yet').waitFor();
  },
  'loan-bill': async (context) => {
    await openListWithEveryProduct(context);
    await context.app.getText('No interest').click();
    await context.app.getText('This bill is still open').waitFor();
  },
  'loan-awaiting-handover': defineStage({}, 'Claim your item'),
  'loan-sending': defineStage(
    { product: 'cash', storeName: null },
    'Your cash is on its way'
  ),
  'loan-cancelled': defineStage(
    { status: 'cancelled', totalUnpaid: '0.00' },
    'This loan was cancelled'
  ),
  'certificate': defineLoginState('Paid off', CERTIFICATE, 'Fully paid on'),
  ...defineQueryStates('list', 'Due', 'loans', /^\/loans$/, '3 of 12 paid'),
  ...defineQueryStates(
    'loan',
    'Due',
    LOAN,
    /^\/loans(\/[^/]+)?$/,
    'Left to pay'
  ),
  ...defineQueryStates(
    'certificate',
    'Paid off',
    CERTIFICATE,
    /\/certificate$/,
    'Fully paid on'
  ),
});
