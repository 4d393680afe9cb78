import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { en } from '../../locales/en';
import { WalletScreen } from './WalletScreen';

test('opens the receipt of a history entry', async () => {
  const { navigations } = await renderScreen(WalletScreen);
  await userEvent.press(await screen.findByText('+₱2,000.00'));
  expect(navigations).toMatchObject([
    { name: 'Payment', params: { paymentId: 'payment-1' } },
  ]);
});

test('explains an empty history', async () => {
  const server = createTestServer().on('get', '/wallet/entries', () => ({
    items: [],
    nextCursor: null,
  }));
  await renderScreen(WalletScreen, { server });
  expect(
    await screen.findByText(en.wallet.history.emptyTitle)
  ).toBeOnTheScreen();
});

test('turns auto-pay on', async () => {
  const { server } = await renderScreen(WalletScreen);
  await userEvent.press(await screen.findByRole('switch'));
  expect(
    await screen.findByRole('switch', { checked: true })
  ).toBeOnTheScreen();
  expect(server.getRequests('put', '/wallet/auto-pay')).toMatchObject([
    { body: { isEnabled: true } },
  ]);
});

test('reverts auto-pay when saving fails', async () => {
  const server = createTestServer().refuse(
    'put',
    '/wallet/auto-pay',
    'internal_error',
    500
  );
  await renderScreen(WalletScreen, { server });
  await userEvent.press(await screen.findByRole('switch'));
  await screen.findByText(en.wallet.autoPay.saveFailed);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('keeps the history and disables its actions while offline', async () => {
  const { server } = await renderScreen(WalletScreen);
  await screen.findByText('+₱2,000.00');
  server.isReachable = false;
  await act(() => server.emit('account'));
  await screen.findByText(/Showing your info as of/);
  expect(screen.getByText('+₱2,000.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cash in' })).toBeDisabled();
});

test('offers Retry when the wallet does not load', async () => {
  await renderScreen(WalletScreen, {
    server: createTestServer().refuse('get', '/wallet', 'internal_error', 500),
  });
  expect(
    await screen.findByRole('button', { name: 'Retry' })
  ).toBeOnTheScreen();
});
