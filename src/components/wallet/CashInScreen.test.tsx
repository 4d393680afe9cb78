import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { en } from '../../locales/en';
import { CashInScreen } from './CashInScreen';

async function chooseCounter() {
  await userEvent.press(await screen.findByText('Over the counter'));
}

test('starts a cash-in of a suggested amount', async () => {
  const { server, navigations } = await renderScreen(CashInScreen);
  await chooseCounter();
  await userEvent.press(screen.getByText('₱2,000'));
  await userEvent.press(
    screen.getByRole('button', { name: 'Cash in ₱2,000.00' })
  );
  await waitFor(() => expect(navigations).toMatchObject([{ name: 'Payment' }]));
  expect(server.getRequests('post', '/wallet/cashin')).toMatchObject([
    { body: { method: 'seven_eleven', amount: '2000.00' } },
  ]);
});

test('does not offer the wallet as a method', async () => {
  await renderScreen(CashInScreen);
  await chooseCounter();
  expect(screen.queryByText('Gaan wallet')).toBeNull();
});

test('asks for a missing amount', async () => {
  await renderScreen(CashInScreen);
  await chooseCounter();
  await userEvent.press(screen.getByRole('button', { name: 'Cash in' }));
  expect(screen.getByText(en.common.amountErrors.empty)).toBeOnTheScreen();
});

test("names the method's maximum", async () => {
  await renderScreen(CashInScreen);
  await chooseCounter();
  await userEvent.paste(screen.getByPlaceholderText('0.00'), '50,001');
  expect(
    screen.getAllByText('7-Eleven takes up to ₱50,000 at a time.')
  ).not.toHaveLength(0);
  expect(
    screen.getByRole('button', { name: 'Cash in ₱50,001.00' })
  ).toBeDisabled();
});
