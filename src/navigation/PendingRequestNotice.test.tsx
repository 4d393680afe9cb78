import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/render';
import { createTestServer } from '../../test/server';
import { createUser } from '../../test/server/fixtures/auth';
import { createTestServices } from '../../test/services';
import { PENDING_REQUEST_KEY } from '../services/api/MoneyRequestSender';
import { AccountStorage } from '../services/session/AccountStorage';
import { PendingRequestNotice } from './PendingRequestNotice';

test('tells the borrower that a request from the last launch was applied', async () => {
  const server = createTestServer().on(
    'post',
    '/idempotency-keys/{key}/resolve',
    ({ pathParams }) => ({
      isApplied: pathParams.key === 'key-1',
    })
  );
  const services = createTestServices(server);
  await new AccountStorage(services.storage, createUser().id).setItem(
    PENDING_REQUEST_KEY,
    JSON.stringify({ key: 'key-1', request: '{}' })
  );

  await renderScreen(PendingRequestNotice, { server, services });

  expect(
    await screen.findByText('Your last request went through')
  ).toBeOnTheScreen();
});
