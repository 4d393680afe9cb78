import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createCreditPurchase } from '../../../test/server/fixtures/scan';
import type { Schemas } from '../../types';
import { CreditPurchaseScreen } from './CreditPurchaseScreen';

const PATH = '/credit-line/purchases/{id}';

function renderReceipt(overrides: Partial<Schemas['CreditPurchase']>) {
  const server = createTestServer().on('get', PATH, () =>
    createCreditPurchase(overrides)
  );
  const params = { purchaseId: 'purchase-1', isNew: true };
  return renderScreen(CreditPurchaseScreen, { server, params });
}

test('turns from pending to paid on a live event', async () => {
  const { server } = await renderReceipt({ status: 'pending' });
  await screen.findByText('Paying the store…');
  server.on('get', PATH, () => createCreditPurchase());
  await act(() => server.emit('account'));
  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

test('offers another scan after a refusal', async () => {
  await renderReceipt({ status: 'reversed', loanId: null });
  await screen.findByText("It didn't go through");
  expect(screen.getByRole('button', { name: 'Scan again' })).toBeEnabled();
});

test('shows a partial refund beside the purchase total', async () => {
  await renderReceipt({ amount: '500.00', refundedAmount: '120.00' });
  await screen.findByText('Partly refunded');
  expect(screen.getByText('₱120.00')).toBeOnTheScreen();
  expect(screen.getByText('₱500.00')).toBeOnTheScreen();
});

test('shows the part of a refund that went to the wallet', async () => {
  await renderReceipt({
    status: 'reversed',
    refundedAmount: '500.00',
    walletRefundAmount: '200.00',
  });
  await screen.findByText('Refunded');
  expect(screen.getByText('₱200.00')).toBeOnTheScreen();
});
