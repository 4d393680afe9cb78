import { createZeroInterestLoan } from '../e2e/support/loans.ts';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import { defineScreens } from './catalogue.ts';
import {
  defineLoginState,
  defineQueryStates,
  openAsLogin,
} from './loanStates.ts';

const PATH = 'loans/:loanId/flexi';

async function confirmMove({
  app,
  server,
}: {
  app: AppDriver;
  server: ServerDriver;
}) {
  const borrower = await server.createApprovedBorrower();
  const loanId = await createZeroInterestLoan(server, borrower);
  await app.openSignedIn(borrower, { link: `gaan://loans/${loanId}/flexi` });
  await app.getButton('Confirm new plan').click();
  await app.getText('Your new plan is set').waitFor();
}

defineScreens('flexi', {
  'move': defineLoginState('Due', PATH, 'New schedule'),
  'extend': async (context) => {
    await openAsLogin(context, 'Due', PATH);
    await context.app.getText('Lower my payment').click();
  },
  'done': confirmMove,
  'used-recently': async (context) => {
    await confirmMove(context);
    await context.app.getButton('See my schedule').click();
    await context.app.getButton('Flexi').click();
    await context.app.getText('Earlier changes').waitFor();
  },
  ...defineQueryStates('flexi', 'Due', PATH, /\/flexi$/, 'New schedule'),
});
