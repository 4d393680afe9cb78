import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { enterPin, renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createWithdrawal } from '../../../test/server/fixtures/payments';
import { en } from '../../locales/en';
import { WithdrawalScreen } from './WithdrawalScreen';
import { WithdrawScreen } from './WithdrawScreen';

async function withdrawAll() {
  await userEvent.press(await screen.findByText('Withdraw all'));
  const button = screen.getByRole('button', { name: 'Withdraw ₱2,000.00' });
  await waitFor(() => expect(button).toBeEnabled());
  await userEvent.press(button);
  await enterPin('246810');
}

test('withdraws the balance with the PIN', async () => {
  const { server, navigations } = await renderScreen(WithdrawScreen);
  await withdrawAll();
  await waitFor(() =>
    expect(navigations).toMatchObject([
      { name: 'Withdrawal', params: { withdrawalId: 'withdrawal-1' } },
    ])
  );
  expect(server.getRequests('post', '/wallet/withdrawals')).toMatchObject([
    { body: { amount: '2000.00', pin: '246810' } },
  ]);
});

test('disables an amount above the balance', async () => {
  await renderScreen(WithdrawScreen);
  await userEvent.paste(await screen.findByPlaceholderText('0.00'), '2000.01');
  expect(
    screen.getByRole('button', { name: 'Withdraw ₱2,000.01' })
  ).toBeDisabled();
});

test('shows a security hold and keeps the amount', async () => {
  await renderScreen(WithdrawScreen, {
    server: createTestServer().refuse(
      'post',
      '/wallet/withdrawals',
      'security_hold'
    ),
  });
  await withdrawAll();
  expect(await screen.findByText(en.errors.security_hold)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('2000.00')).toBeOnTheScreen();
});

test('explains an empty wallet', async () => {
  const server = createTestServer().on('get', '/wallet', () => ({
    balance: '0.00',
    isAutoPayEnabled: false,
  }));
  await renderScreen(WithdrawScreen, { server });
  expect(
    await screen.findByText(en.wallet.withdraw.emptyTitle)
  ).toBeOnTheScreen();
});

test.each(['sent', 'failed'] as const)(
  'shows a withdrawal turning %s live',
  async (status) => {
    const { server } = await renderScreen(WithdrawalScreen, {
      params: { withdrawalId: 'withdrawal-1' },
    });
    await screen.findByText(en.wallet.withdrawal.sending.title);
    server.on('get', '/wallet/withdrawals/{id}', () =>
      createWithdrawal(status)
    );
    await act(() => server.emit('account'));
    expect(
      await screen.findByText(en.wallet.withdrawal[status].title)
    ).toBeOnTheScreen();
  }
);
