import type { Schemas } from '../../src/types';
import {
  createCashLoan,
  createZeroInterestLoan,
} from '../e2e/support/loans.ts';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import { defineScreens } from './catalogue.ts';
import {
  defineLoginState,
  defineQueryStates,
  openAsLogin,
  refuseRequests,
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
    await context.app.getText('Lower payment').click();
  },
  'extend-largest-loan': async ({ app, server }) => {
    const borrower = await server.createApprovedBorrower({
      creditLimit: '150000.00',
    });
    const loanId = await createCashLoan(server, borrower, '150000.00');
    await app.openSignedIn(borrower, { link: `gaan://loans/${loanId}/flexi` });
    await app.getText('Lower payment').click();
  },
  'no-option': async (context) => {
    await context.app.page.route(/\/loans\/[^/]+\/flexi$/, async (route) => {
      const response = await route.fetch();
      const preview = (await response.json()) as Schemas['FlexiPreview'];
      const options = preview.options.filter(
        ({ kind }) => kind === 'move_date'
      );
      await route.fulfill({ response, json: { ...preview, options } });
    });
    await openAsLogin(context, 'Due', PATH);
    await context.app.getText('Lower payment').click();
    await context.app.getText('Not for this loan').waitFor();
  },
  'slow': async (context) => {
    const { app, server } = context;
    await app.page.route(`${server.apiUrl}/flexi`, () => undefined);
    await openAsLogin(context, 'Due', PATH);
    await app.getButton('Confirm new plan').click();
  },
  'refused': async (context) => {
    await refuseRequests(context, '/flexi', 'flexi_loan_changed');
    await openAsLogin(context, 'Due', PATH);
    await context.app.getButton('Confirm new plan').click();
    await context.app.getText(/^Your loan changed/).waitFor();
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
