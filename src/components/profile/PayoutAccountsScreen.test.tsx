import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  BPI_ACCOUNT,
  GCASH_ACCOUNT,
} from '../../../test/server/fixtures/identity';
import { en } from '../../locales/en';
import { AddPayoutAccountScreen } from './AddPayoutAccountScreen';
import { PayoutAccountPicker } from './components/PayoutAccountPicker';
import { usePayoutAccountSelection } from './hooks/usePayoutAccounts';
import { PayoutAccountsScreen } from './PayoutAccountsScreen';

function createServerWithTwoAccounts() {
  return createTestServer().on('get', '/payout-accounts', () => ({
    items: [GCASH_ACCOUNT, BPI_ACCOUNT],
  }));
}

function PickerHost() {
  return <PayoutAccountPicker selection={usePayoutAccountSelection()} />;
}

test('the only account cannot be removed', async () => {
  await renderScreen(PayoutAccountsScreen);
  await screen.findByText('GCash');
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

test('removes an account after confirmation', async () => {
  const { server } = await renderScreen(PayoutAccountsScreen, {
    server: createServerWithTwoAccounts(),
  });
  await userEvent.press(
    await screen.findByRole('button', { name: /^Remove BPI/ })
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Remove' }));
  await waitFor(() =>
    expect(server.getRequests('delete', '/payout-accounts/{id}')).toMatchObject(
      [{ pathParams: { id: BPI_ACCOUNT.id } }]
    )
  );
});

test('an empty account form marks its fields', async () => {
  await renderScreen(AddPayoutAccountScreen);
  await screen.findByLabelText('Account number');
  await userEvent.press(screen.getByRole('button', { name: 'Save account' }));
  expect(await screen.findAllByText(en.errors.field_required)).toHaveLength(2);
});

test('the picker selects the pressed account', async () => {
  await renderScreen(PickerHost, { server: createServerWithTwoAccounts() });
  await userEvent.press(await screen.findByRole('radio', { name: /BPI/ }));
  expect(screen.getByRole('radio', { name: /BPI/ })).toBeChecked();
});
