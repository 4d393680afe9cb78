import { defineScreens } from './catalogue.ts';
import { defineLoginState, defineQueryStates } from './loanStates.ts';
import { createZeroInterestLoan, startPayment } from '../e2e/support/loans.ts';

defineScreens('rewards', {
  'new-tier': defineLoginState('Due', 'rewards', 'You reached Tier 2!'),
  'top-tier': defineLoginState('Tier 5', 'rewards', "You're at the top tier"),
  'steps-to-come': async ({ app, server }) => {
    const borrower = await server.createApprovedBorrower({
      walletBalance: '3000.00',
    });
    const loanId = await createZeroInterestLoan(server, borrower);
    await startPayment(server, borrower, {
      loanId,
      method: 'wallet',
      amount: '2922.00',
    });
    await app.openSignedIn(borrower, { link: 'gaan://rewards' });
    await app.getText('Coming to your streak').waitFor();
  },
  ...defineQueryStates(
    'rewards',
    'Approved',
    'rewards',
    /^\/rewards$/,
    'Monthly cash rate by tier'
  ),
});
