import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { LOAN_ID } from '../../../test/server/fixtures/loans';
import { LoansScreen } from './LoansScreen';

test('opens a listed loan', async () => {
  const { navigations } = await renderScreen(LoansScreen);
  await userEvent.press(await screen.findByText('1 of 3 paid'));
  expect(navigations).toMatchObject([
    { name: 'Loan', params: { loanId: LOAN_ID } },
  ]);
});

test('shows an empty state for closed loans', async () => {
  await renderScreen(LoansScreen);
  await userEvent.press(await screen.findByText('Closed'));
  expect(await screen.findByText('No closed loans yet')).toBeVisible();
});

test('keeps the list and disables Pay while offline', async () => {
  const { services } = await renderScreen(LoansScreen);
  await screen.findByRole('button', { name: 'Pay ₱974.00' });
  await act(() => services.network.setConnected(false));
  expect(screen.getByText('Refrigerator')).toBeVisible();
  expect(
    screen.getByRole('button', { name: "Pay when you're back online" })
  ).toBeDisabled();
});

test('offers Retry when the list fails to load', async () => {
  const server = createTestServer().refuse(
    'get',
    '/loans',
    'internal_error',
    500
  );
  await renderScreen(LoansScreen, { server });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});
