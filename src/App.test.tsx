import { screen } from '@testing-library/react-native';
import { renderApp } from '../test/renderApp';

test('starts a new install at Welcome', async () => {
  await renderApp({ user: null });

  expect(await screen.findByText('Send my code')).toBeVisible();
});

test('starts an approved borrower at the tabs', async () => {
  await renderApp();

  expect(await screen.findByLabelText('Loans')).toBeOnTheScreen();
});
