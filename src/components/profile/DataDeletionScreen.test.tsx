import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { en } from '../../locales/en';
import type { Schemas } from '../../types';
import { DataDeletionScreen } from './DataDeletionScreen';

const REQUESTED: Schemas['DeletionStatus'] = {
  requestedAt: '2027-01-10T01:00:00Z',
  erasureDate: null,
  waitsFor: 'open_loans',
  hasTransactions: true,
};

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('states the erasure date before the request', async () => {
  await renderScreen(DataDeletionScreen);
  expect(
    await screen.findByText('Your data will be erased on Feb 9, 2027.')
  ).toBeVisible();
});

test('states what a request waits for', async () => {
  const server = createTestServer().on(
    'get',
    '/profile/deletion',
    () => REQUESTED
  );
  await renderScreen(DataDeletionScreen, { server });
  expect(
    await screen.findByText(en.profile.deletion.waitsFor.open_loans)
  ).toBeVisible();
});

test('shows a failed request', async () => {
  const server = createTestServer().refuse(
    'post',
    '/profile/deletion',
    'service_unavailable',
    503
  );
  await renderScreen(DataDeletionScreen, { server });
  await pressButton('Request deletion');
  await pressButton('Yes, delete my data');
  expect(
    await screen.findByText(en.errors.service_unavailable)
  ).toBeOnTheScreen();
});

test('withdraws a request', async () => {
  const server = createTestServer()
    .on('get', '/profile/deletion', () => REQUESTED)
    .on('delete', '/profile/deletion', () => ({
      ...REQUESTED,
      requestedAt: null,
    }));
  await renderScreen(DataDeletionScreen, { server });
  await pressButton('Cancel my request');
  expect(await screen.findByText('Request cancelled')).toBeOnTheScreen();
});
