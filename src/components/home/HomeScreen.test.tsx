import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createAccount, LOAN_ID } from '../../../test/server/fixtures/loans';
import { createTestServices } from '../../../test/services';
import type { Schemas } from '../../types';
import { HomeScreen } from './HomeScreen';

function renderHome(overrides: Partial<Schemas['Account']>) {
  const server = createTestServer().on('get', '/account', () =>
    createAccount(overrides)
  );
  return renderScreen(HomeScreen, { server });
}

test('opens Pay for the next payment', async () => {
  const { navigations } = await renderScreen(HomeScreen);
  expect(await screen.findByText('Due in 2 days')).toBeVisible();
  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));
  expect(navigations).toMatchObject([
    { name: 'Pay', params: { loanId: LOAN_ID } },
  ]);
});

test('leads a borrower with no loans to a cash loan', async () => {
  const { navigations } = await renderHome({
    hasLoans: false,
    nextPayment: null,
  });
  expect(await screen.findByText('No loans yet')).toBeVisible();
  await userEvent.press(screen.getByRole('button', { name: 'Apply' }));
  await userEvent.press(await screen.findByText('Borrow cash'));
  expect(navigations).toMatchObject([{ name: 'CashLoan' }]);
});

test('says until when a security hold lasts', async () => {
  await renderHome({
    borrowingBlock: { code: 'security_hold', until: '2027-03-14T01:30:00Z' },
  });
  expect(
    await screen.findByText(/Available from Mar 14, 9:30 AM/)
  ).toBeVisible();
});

test('explains the block on a rooted device and still allows paying', async () => {
  const server = createTestServer();
  const services = createTestServices(server);
  services.deviceIntegrity.isRooted.mockReturnValue(true);
  await renderScreen(HomeScreen, { server, services });
  expect(await screen.findByText(/rooted or jailbroken/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeEnabled();
});

test('disables Pay and Scan to Pay while offline', async () => {
  const { services } = await renderScreen(HomeScreen);
  await screen.findByText('Due in 2 days');
  await act(() => services.network.setConnected(false));
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Scan to Pay' })).toBeDisabled();
});

test('loads on Retry after an error', async () => {
  const server = createTestServer().refuse(
    'get',
    '/account',
    'internal_error',
    500
  );
  await renderScreen(HomeScreen, { server });
  const retry = await screen.findByRole('button', { name: 'Retry' });
  server.on('get', '/account', () => createAccount());
  await userEvent.press(retry);
  expect(await screen.findByText('Due in 2 days')).toBeVisible();
});
