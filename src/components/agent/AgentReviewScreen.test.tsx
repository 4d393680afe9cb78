import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  AGENT,
  BORROWER_ID,
  createReviewSubject,
} from '../../../test/server/fixtures/support';
import { en } from '../../locales/en';
import { AgentReviewScreen } from './AgentReviewScreen';

const PATH = '/agent/borrowers/{id}/application';

function renderReview(server = createTestServer()) {
  return renderScreen(AgentReviewScreen, {
    server,
    user: AGENT,
    params: { borrowerId: BORROWER_ID },
  });
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function enterLimit(text: string) {
  await pressButton('Approve');
  await userEvent.paste(await screen.findByLabelText('Credit limit'), text);
}

test('approves with a limit as people type it', async () => {
  const { server } = await renderReview();

  await enterLimit('PHP 12,000');
  await pressButton('Approve ₱12,000.00');

  await waitFor(() =>
    expect(server.getRequests('post', `${PATH}/approve`)).toMatchObject([
      { body: { creditLimit: '12000.00' } },
    ])
  );
});

test('keeps a refused limit, with the reason', async () => {
  await renderReview(
    createTestServer().refuse('post', `${PATH}/approve`, 'credit_limit_invalid')
  );

  await enterLimit('200000');
  await pressButton('Approve ₱200,000.00');

  expect(
    await screen.findByText(en.errors.credit_limit_invalid)
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Credit limit')).toHaveDisplayValue('200000');
});

test('requires a reason to reject', async () => {
  const { server } = await renderReview();

  await pressButton('Reject');
  await pressButton('Reject application');

  expect(
    screen.getByText('Write the reason for the applicant.')
  ).toBeOnTheScreen();
  expect(server.getRequests('post', `${PATH}/reject`)).toEqual([]);
});

test("replaces the actions with a colleague's decision", async () => {
  const { server } = await renderReview();
  await screen.findByRole('button', { name: 'Approve' });

  const applicant = createReviewSubject({
    status: 'approved',
    creditLimit: '5000.00',
  });
  server.on('get', PATH, () => ({ applicant, duplicates: [] }));
  await act(() => server.emit('queue', BORROWER_ID));

  await screen.findByText('Approved with a ₱5,000.00 limit');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('moves the account of a duplicate ID once the selfies are compared', async () => {
  const existing = createReviewSubject({
    userId: 'borrower-2',
    status: 'approved',
  });
  const { server } = await renderReview(
    createTestServer().on('get', PATH, () => ({
      applicant: createReviewSubject(),
      duplicates: [existing],
    }))
  );
  await pressButton('Move account');
  expect(
    await screen.findByRole('button', { name: 'Move to new number' })
  ).toBeDisabled();

  await userEvent.press(screen.getByRole('checkbox'));
  await pressButton('Move to new number');

  await waitFor(() =>
    expect(server.getRequests('post', `${PATH}/move-account`)).toMatchObject([
      { body: { existingBorrowerId: 'borrower-2' } },
    ])
  );
});
