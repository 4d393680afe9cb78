import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/render';
import { createTestServer } from '../../../../test/server';
import {
  AGENT,
  BORROWER_ID,
  createBorrowerOverview,
  createThreadSummary,
} from '../../../../test/server/fixtures/support';
import type { Schemas } from '../../../types';
import { ChatOutboxProvider } from '../../chat';
import { OverviewPane } from './OverviewPane';
import { ThreadPane } from './ThreadPane';

function SplitView() {
  return (
    <ChatOutboxProvider>
      <ThreadPane borrowerId={BORROWER_ID} />
      <OverviewPane borrowerId={BORROWER_ID} onOpen={jest.fn()} />
    </ChatOutboxProvider>
  );
}

async function renderSplitView() {
  const server = createTestServer();
  await renderScreen(SplitView, { server, user: AGENT });
  await screen.findByText(/^Waiting/);
  await screen.findByText('Recent payments');
  const changeThread = async (changes: Partial<Schemas['ThreadSummary']>) => {
    server.on('get', '/agent/borrowers/{id}/thread', () => ({
      thread: createThreadSummary(changes),
    }));
    await act(() => server.emit('queue', BORROWER_ID));
  };
  return { server, changeThread };
}

test('refreshes the summary when the borrower sends a message', async () => {
  const { server, changeThread } = await renderSplitView();
  server.on('get', '/agent/borrowers/{id}', () =>
    createBorrowerOverview({ flags: ['overdue'] })
  );

  await changeThread({ lastSeq: 2 });

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test("does not refetch the audited summary after an agent's reply", async () => {
  const { server, changeThread } = await renderSplitView();

  await changeThread({ lastSeq: 2, waitSeconds: null });

  await screen.findByText('Answered');
  expect(server.getRequests('get', '/agent/borrowers/{id}')).toHaveLength(1);
});
