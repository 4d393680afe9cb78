import moment from 'moment';
import type { Schemas } from '../../src/types';
import {
  expect,
  test,
  type AppDriver,
  type ServerDriver,
} from './support/index.ts';
import { createZeroInterestLoan } from './support/loans.ts';

async function createBorrowerWithLoan(server: ServerDriver) {
  const borrower = await server.createApprovedBorrower();
  const loanId = await createZeroInterestLoan(server, borrower);
  const loan = await server.get<Schemas['Loan']>(
    `/loans/${loanId}`,
    borrower.token
  );
  return {
    borrower,
    link: `gaan://loans/${loanId}`,
    dueDate: moment.utc(loan.nextDueDate),
  };
}

async function listShownTitles(app: AppDriver): Promise<string[]> {
  return (await app.getActivity()).shownNotifications.map(({ title }) => title);
}

test('acceptance 8: an unpaid installment turns overdue, is pushed, and disables Flexi', async ({
  app,
  server,
}) => {
  const { borrower, link, dueDate } = await createBorrowerWithLoan(server);
  await app.openSignedIn(borrower, { link });
  await expect(app.getButton('Flexi')).toBeEnabled();

  await server.setClock(
    `${dueDate.add(1, 'day').format('YYYY-MM-DD')}T09:00:00+08:00`
  );

  await expect(app.getText('Pay ₱974.00 to catch up')).toBeVisible();
  await expect(app.getButton('Flexi')).toBeDisabled();
  await expect.poll(() => listShownTitles(app)).toContain('Payment overdue');
  await expect
    .poll(() => server.get('/notifications/undelivered', borrower.token))
    .toEqual({ items: [] });
});

test('acceptance 9: Flexi moves the due date by 10 days and refuses a second change', async ({
  app,
  server,
}) => {
  const { borrower, link, dueDate } = await createBorrowerWithLoan(server);
  const movedDate = new RegExp(
    `^${dueDate.add(10, 'days').format('MMM\u00a0D')}(, \\d{4})?$`
  );
  await app.openSignedIn(borrower, { link });
  await app.getButton('Flexi').click();
  for (let step = 0; step < 3; step += 1) {
    await app.page.getByRole('slider').press('ArrowRight');
  }
  await expect(app.getText('10 days later')).toBeVisible();
  await expect(app.getText('₱9.74')).toBeVisible();

  await app.getButton('Confirm new plan').click();
  await app.getButton('See my schedule').click();
  await expect(app.getButton('Pay ₱983.74')).toBeVisible();
  await expect(app.getText(movedDate)).toBeVisible();

  await app.getButton('Flexi').click();
  await expect(
    app.getText(/once every 3 months.*Available from/)
  ).toBeVisible();
  await expect(app.getButton('Confirm new plan')).toBeHidden();
});

test('acceptance 10: a cold start in airplane mode shows cached loans with Pay disabled', async ({
  app,
  server,
}) => {
  const { borrower } = await createBorrowerWithLoan(server);
  await app.openSignedIn(borrower);
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/loanList.*availableCredit|availableCredit.*loanList/);

  await app.setDevice({ network: 'airplane' });
  await app.restart();
  await app.openTab('Loans');
  await expect(app.getText(/^Showing your info as of/).last()).toBeVisible();
  await expect(app.getButton("Pay when you're back online")).toBeDisabled();

  await app.getText('0 of 12 paid').click();
  await expect(app.getButton('Pay ₱974.00')).toBeDisabled();

  await app.setDevice({ network: 'online' });
  await expect(app.getButton('Pay ₱974.00')).toBeEnabled();
});

test.describe('with the phone set to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a due date shows the same day as in Manila', async ({
    app,
    server,
  }) => {
    const { borrower, dueDate } = await createBorrowerWithLoan(server);
    await app.openSignedIn(borrower);
    await expect(
      app.getText(`Next payment · ${dueDate.format('MMM D')}`)
    ).toBeVisible();
  });
});

test('allowing notifications schedules the reminders on the phone', async ({
  app,
  server,
}) => {
  const { borrower, link } = await createBorrowerWithLoan(server);
  await app.openSignedIn(borrower);
  await app.getButton('Turn on').click();
  await expect
    .poll(async () => (await app.getActivity()).scheduledNotifications[0])
    .toMatchObject({ title: 'Payment due in 3 days', url: link });
});

test('a tap on a pushed reminder opens its loan', async ({ app, server }) => {
  const { borrower } = await createBorrowerWithLoan(server);
  await app.openSignedIn(borrower, { device: { hasOverlays: true } });
  await server.post('/dev/reminders', {});
  await app.getButton(/^Payment due in/).click();
  await expect(app.getText('Left to pay')).toBeVisible();
});

test('an inbox item opens its loan', async ({ app, server }) => {
  const { borrower } = await createBorrowerWithLoan(server);
  await app.openSignedIn(borrower);
  await app.getButton('Inbox, 1 unread').click();
  await app.getText('Enjoy your purchase!').click();
  await expect(app.getText('Left to pay')).toBeVisible();
});
