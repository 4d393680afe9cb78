import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createLoan, LOAN_ID } from '../../../test/server/fixtures/loans';
import type { Schemas } from '../../types';
import { LoanScreen } from './LoanScreen';

const params = { loanId: LOAN_ID };

function renderLoan(overrides?: Partial<Schemas['Loan']>) {
  const server = createTestServer().on('get', '/loans/{id}', () =>
    createLoan(overrides)
  );
  return renderScreen(LoanScreen, { server, params });
}

/** The preset's RefreshControl mock drops its props, so they are read from the ScrollView. */
function getRefreshProps(): RefreshControlProps {
  const [scrollView] = screen.container.queryAll(
    ({ type }) => type === 'RCTScrollView'
  );
  return (scrollView?.props.refreshControl as ReactElement<RefreshControlProps>)
    .props;
}

test('shows when an installment was paid and its cashback', async () => {
  await renderLoan();
  expect(await screen.findByText('Paid Feb 14 · ₱9.74 cashback')).toBeVisible();
});

test('opens the payoff from the pesos that it saves', async () => {
  const { navigations } = await renderLoan({ payoffSavings: '8565.98' });
  await userEvent.press(await screen.findByText('Pay off and save ₱8,565.98'));
  expect(navigations).toMatchObject([
    { name: 'Pay', params: { ...params, isPayoff: true } },
  ]);
});

test('shows the catch-up amount and disables Flexi while overdue', async () => {
  await renderLoan({
    status: 'overdue',
    amountDue: '1948.00',
    flexiBlock: { code: 'flexi_overdue' },
  });
  expect(await screen.findByText('Pay ₱1,948.00 to catch up')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Flexi' })).toBeDisabled();
  expect(screen.getByText(/Pay what is overdue to use Flexi/)).toBeVisible();
});

test.each<[string, string, Partial<Schemas['Loan']>]>([
  ['Show purchase code', 'PurchaseCode', { disbursedAt: null }],
  ['Track my cash', 'Disbursement', { disbursedAt: null, product: 'cash' }],
  ['Get my certificate', 'Certificate', { status: 'closed' }],
])('"%s" opens %s', async (label, name, overrides) => {
  const { navigations } = await renderLoan({ nextDueDate: null, ...overrides });
  await userEvent.press(await screen.findByRole('button', { name: label }));
  expect(navigations).toMatchObject([{ name, params }]);
});

test('hides the schedule of a cancelled loan', async () => {
  await renderLoan({
    status: 'cancelled',
    nextDueDate: null,
    disbursedAt: null,
  });
  expect(await screen.findByText('This loan was cancelled')).toBeVisible();
  expect(screen.queryByText('Mar 15')).toBeNull();
});

test("names and explains this month's credit bill", async () => {
  await renderLoan({ product: 'credit', billMonth: '2027-03-01' });
  expect(await screen.findByText('March credit bill')).toBeVisible();
  expect(screen.getByText('This bill is still open')).toBeVisible();
});

test('attaches the loan to chat', async () => {
  const { navigations } = await renderLoan();
  await userEvent.press(
    await screen.findByRole('button', { name: 'Ask about this loan' })
  );
  expect(navigations).toMatchObject([
    {
      params: {
        screen: 'Chat',
        params: { attachment: { kind: 'loan', id: LOAN_ID } },
      },
    },
  ]);
});

test('disables Pay while offline', async () => {
  const { services } = await renderLoan();
  await screen.findByText('Refrigerator');
  await act(() => services.network.setConnected(false));
  expect(screen.getByRole('button', { name: 'Pay ₱974.00' })).toBeDisabled();
});

test('pull to refresh shows a spinner until the new balance arrives', async () => {
  const { server } = await renderLoan();
  await screen.findByText('Refrigerator');
  const response = Promise.withResolvers<Schemas['Loan']>();
  server.on('get', '/loans/{id}', () => response.promise);

  await act(() => void getRefreshProps().onRefresh?.());
  expect(getRefreshProps().refreshing).toBe(true);

  response.resolve(createLoan({ amountDue: '474.00' }));
  expect(
    await screen.findByRole('button', { name: 'Pay ₱474.00' })
  ).toBeVisible();
  await waitFor(() => expect(getRefreshProps().refreshing).toBe(false));
});
