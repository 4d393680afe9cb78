import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  AGENT,
  BORROWER_ID,
  createBorrowerOverview,
  createPage,
} from '../../../test/server/fixtures/support';
import type { Schemas } from '../../types';
import { AgentAuditScreen } from './AgentAuditScreen';
import { AgentBorrowerScreen } from './AgentBorrowerScreen';

const options = { user: AGENT, params: { borrowerId: BORROWER_ID } };

function renderBorrower(overrides?: Partial<Schemas['BorrowerOverview']>) {
  const server = createTestServer().on('get', '/agent/borrowers/{id}', () =>
    createBorrowerOverview(overrides)
  );
  return renderScreen(AgentBorrowerScreen, { ...options, server });
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('names a borrower who has not applied by their number', async () => {
  await renderBorrower({ fullName: null, kycStatus: null, account: null });

  expect(await screen.findByText('0917 123 4567')).toBeOnTheScreen();
  expect(screen.queryByText('Freeze borrowing')).toBeNull();
});

test('freezes only after a reason is chosen', async () => {
  const { server } = await renderBorrower();
  await pressButton('Freeze borrowing');
  expect(await screen.findByRole('button', { name: 'Freeze' })).toBeDisabled();

  await userEvent.press(screen.getByRole('radio', { name: 'Lost phone' }));
  await pressButton('Freeze');

  await screen.findByText('Borrowing is frozen');
  expect(
    server.getRequests('post', '/agent/borrowers/{id}/freeze')
  ).toMatchObject([{ body: { reason: 'lost_phone' } }]);
});

test('unfreezes a frozen borrower', async () => {
  await renderBorrower({ flags: ['frozen'] });

  await pressButton('Unfreeze borrowing');
  await pressButton('Unfreeze');

  expect(await screen.findByText('Borrowing is open again')).toBeOnTheScreen();
});

test('lists a decision in the audit log with its agent and time', async () => {
  const entry: Schemas['AuditEntry'] = {
    id: 'entry-1',
    action: 'application_approved',
    agentName: 'Paolo Reyes',
    creditLimit: '5000.00',
    createdAt: '2027-01-10T01:31:00Z',
  };
  const server = createTestServer().on(
    'get',
    '/agent/borrowers/{id}/audit',
    () => createPage([entry])
  );

  await renderScreen(AgentAuditScreen, { ...options, server });

  expect(await screen.findByText('Approved · ₱5,000.00')).toBeOnTheScreen();
  expect(
    screen.getByText('Paolo Reyes · Jan 10, 2027, 9:31 AM')
  ).toBeOnTheScreen();
});
