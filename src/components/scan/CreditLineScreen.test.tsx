import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  createInstallment,
  createLoan,
} from '../../../test/server/fixtures/loans';
import { createCreditPurchase } from '../../../test/server/fixtures/scan';
import type { Schemas } from '../../types';
import { CreditLineScreen } from './CreditLineScreen';

function createBill(overrides?: Partial<Schemas['Loan']>) {
  return createLoan({
    id: 'bill-1',
    product: 'credit',
    billMonth: '2027-01-01',
    nextDueDate: '2027-02-15',
    totalPaid: '0.00',
    totalUnpaid: '500.00',
    installments: [createInstallment({ amountDue: '500.00' })],
    ...overrides,
  });
}

function renderWithBill() {
  const server = createTestServer()
    .on('get', '/credit-line', () => ({
      month: '2027-01-01',
      dueDate: '2027-02-15',
      bill: createBill(),
    }))
    .on('get', '/credit-line/purchases', () => ({
      items: [
        createCreditPurchase({ refundedAmount: '120.00' }),
        createCreditPurchase({ id: 'purchase-2', status: 'reversed' }),
      ],
      nextCursor: null,
    }));
  return renderScreen(CreditLineScreen, { server });
}

test('offers the scanner when nothing was bought', async () => {
  await renderScreen(CreditLineScreen);
  await screen.findByText('No purchases yet');
  expect(screen.getByRole('button', { name: 'Scan to Pay' })).toBeEnabled();
});

test("opens Pay for this month's bill", async () => {
  const { navigations } = await renderWithBill();
  await userEvent.press(
    await screen.findByRole('button', { name: 'Pay ₱500.00' })
  );
  expect(navigations).toMatchObject([
    { name: 'Pay', params: { loanId: 'bill-1' } },
  ]);
});

test('tells a refund from a refusal', async () => {
  await renderWithBill();
  expect(await screen.findByText('₱120.00 refunded')).toBeOnTheScreen();
  expect(screen.getByText("Didn't go through")).toBeOnTheScreen();
});

test('disables Pay while offline', async () => {
  const { services } = await renderWithBill();
  await screen.findByRole('button', { name: 'Pay ₱500.00' });
  await act(() => services.network.setConnected(false));
  expect(screen.getByRole('button', { name: 'Pay ₱500.00' })).toBeDisabled();
});

test('retries the bill with the purchases', async () => {
  const server = createTestServer().refuse(
    'get',
    '/credit-line',
    'internal_error'
  );
  await renderScreen(CreditLineScreen, { server });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('get', '/credit-line', () => ({
    month: '2027-01-01',
    dueDate: '2027-02-15',
  }));
  await userEvent.press(retryButton);
  expect(await screen.findByText('Feb 15')).toBeOnTheScreen();
});

test('points to an unpaid past bill', async () => {
  const server = createTestServer().on('get', '/credit-line/bills', () => ({
    items: [createBill({ billMonth: '2026-12-01', status: 'overdue' })],
    nextCursor: null,
  }));
  await renderScreen(CreditLineScreen, { server });
  expect(
    await screen.findByText('Your December bill has ₱500.00 left to pay.')
  ).toBeOnTheScreen();
});
