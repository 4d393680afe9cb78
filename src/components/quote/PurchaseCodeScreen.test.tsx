import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createStorePurchase } from '../../../test/server/fixtures/origination';
import type { Schemas } from '../../types';
import { PurchaseCodeScreen } from './PurchaseCodeScreen';

function renderPurchase(overrides?: Partial<Schemas['StorePurchase']>) {
  const server = createTestServer().on('get', '/loans/{id}/purchase', () =>
    createStorePurchase(overrides)
  );
  return renderScreen(PurchaseCodeScreen, {
    server,
    params: { loanId: 'loan-1' },
  });
}

test('copies the code', async () => {
  const { services } = await renderPurchase();
  await userEvent.press(await screen.findByText('Copy'));
  expect(services.clipboard.copyText).toHaveBeenCalledWith('7KQ4-92MX');
});

test("opens an online store's checkout", async () => {
  const checkoutUrl = 'https://store.example/checkout';
  const { services } = await renderPurchase({ isInStore: false, checkoutUrl });
  await userEvent.press(await screen.findByText('Go to checkout'));
  expect(services.links.openUrl).toHaveBeenCalledWith(checkoutUrl);
});

test('says what to pay at the store', async () => {
  await renderPurchase({ dueAtStore: '7844.20' });
  expect(await screen.findByText(/Pay the store ₱7,844.20/)).toBeOnTheScreen();
});

test('shows the handover live', async () => {
  const { server } = await renderPurchase();
  await screen.findByText('7KQ4-92MX');
  server.on('get', '/loans/{id}/purchase', () =>
    createStorePurchase({ status: 'handed_over' })
  );
  await act(() => server.emit('account'));
  expect(await screen.findByText("It's yours!")).toBeOnTheScreen();
});

test('cancels only after confirmation', async () => {
  const { server } = await renderPurchase();
  await userEvent.press(await screen.findByText('Cancel this purchase'));
  expect(server.getRequests('post', '/loans/{id}/cancel')).toEqual([]);
  await userEvent.press(await screen.findByText('Yes, cancel it'));
  await waitFor(() =>
    expect(server.getRequests('post', '/loans/{id}/cancel')).toHaveLength(1)
  );
});

test('shows why a cancellation was refused', async () => {
  const { server } = await renderPurchase();
  server.refuse('post', '/loans/{id}/cancel', 'purchase_handed_over', 409);
  await userEvent.press(await screen.findByText('Cancel this purchase'));
  await userEvent.press(await screen.findByText('Yes, cancel it'));
  expect(
    await screen.findByText('This item was already handed over.')
  ).toBeOnTheScreen();
});

test('explains an expired purchase', async () => {
  await renderPurchase({ status: 'cancelled', cancellationReason: 'expired' });
  expect(await screen.findByText(/within 7 days/)).toBeOnTheScreen();
});

test('shows both refunds of a return', async () => {
  await renderPurchase({
    status: 'returned',
    cancellationReason: 'returned',
    dueAtStore: '7844.20',
    walletRefund: '964.26',
  });
  expect(await screen.findByText('₱7,844.20')).toBeOnTheScreen();
  expect(screen.getByText('₱964.26')).toBeOnTheScreen();
});

test('omits the refunds of a return that has none', async () => {
  await renderPurchase({
    status: 'returned',
    cancellationReason: 'returned',
    dueAtStore: '0.00',
    walletRefund: '0.00',
  });
  await screen.findByText('Item returned');
  expect(screen.queryByText('₱0.00')).toBeNull();
});
