import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  enterPin,
  renderScreen,
  type RenderOptions,
} from '../../../test/render';
import { createTestServer, Refusal } from '../../../test/server';
import {
  createQuote,
  createQuotePreview,
} from '../../../test/server/fixtures/origination';
import { createTestServices } from '../../../test/services';
import { QuoteScreen } from './QuoteScreen';

const PIN = '135790';

function renderQuote(options?: RenderOptions) {
  return renderScreen(QuoteScreen, {
    ...options,
    params: {
      product: 'cash',
      principal: '20000.00',
      payoutAccountId: 'account-2',
    },
  });
}

function findAcceptButton() {
  return screen.findByRole('button', { name: 'Accept and get ₱17,310.00' });
}

async function shortenTerm() {
  await fireEvent(await screen.findByLabelText('Term'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
}

async function acceptWithPin() {
  await userEvent.press(await screen.findByRole('checkbox'));
  await userEvent.press(await findAcceptButton());
  await enterPin(PIN);
}

test('changes the term without another preview', async () => {
  const { server } = await renderQuote();
  await screen.findByText(/Price held/);
  const requestCount = server.getRequests('post', '/quotes/preview').length;
  await shortenTerm();
  expect(screen.getByText('₱22,760.00')).toBeOnTheScreen();
  expect(server.getRequests('post', '/quotes/preview')).toHaveLength(
    requestCount
  );
});

test('counts the price hold from receipt, whatever the date on the phone', async () => {
  await renderQuote();
  expect(
    await screen.findByText(/Price held (30:00|29:5\d)/)
  ).toBeOnTheScreen();
});

test("accepts the selected term's quote, into the chosen account", async () => {
  const { server } = await renderQuote();
  await shortenTerm();
  await acceptWithPin();
  await waitFor(() =>
    expect(server.getRequests('post', '/loans')).toMatchObject([
      { body: { quoteId: 'quote-2', pin: PIN, payoutAccountId: 'account-2' } },
    ])
  );
});

test('asks for consent before the PIN', async () => {
  await renderQuote();
  await userEvent.press(await findAcceptButton());
  expect(
    screen.getByText('Read the disclosure, then tick the box.')
  ).toBeOnTheScreen();
  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('shows the disclosure before acceptance', async () => {
  await renderQuote();
  await userEvent.press(await screen.findByText('disclosure and terms'));
  expect(await screen.findByText('Sample Lending Corp.')).toBeOnTheScreen();
});

test('shows the last installment in the full schedule', async () => {
  await renderQuote();
  await userEvent.press(await screen.findByText('Full schedule'));
  expect(await screen.findByText('₱8,048.00')).toBeOnTheScreen();
});

test.each([
  ['limit_exceeded', /Exceeds available limit/],
  ['borrowing_overdue', /overdue/],
  ['deletion_requested', /delete your data/],
] as const)(
  'shows the figures and disables Accept for %s',
  async (code, reason) => {
    const server = createTestServer().on('post', '/quotes/preview', () =>
      createQuotePreview({ refusal: { code } })
    );
    await renderQuote({ server });
    expect(await findAcceptButton()).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(server.getRequests('post', '/quotes')).toEqual([]);
  }
);

test('disables Accept on a rooted device', async () => {
  const server = createTestServer();
  const services = createTestServices(server);
  jest.mocked(services.deviceIntegrity.isRooted).mockReturnValue(true);
  await renderQuote({ server, services });
  expect(await findAcceptButton()).toBeDisabled();
  expect(screen.getByText(/rooted or jailbroken/)).toBeOnTheScreen();
});

test('disables Accept while offline', async () => {
  const { services } = await renderQuote();
  await screen.findByText(/Price held/);
  await act(() => services.network.setConnected(false));
  expect(await findAcceptButton()).toBeDisabled();
});

test('renews an expired price', async () => {
  const server = createTestServer().on('post', '/quotes', () =>
    createQuote({ expiresAt: createQuote().createdAt })
  );
  await renderQuote({ server });
  const renewButton = await screen.findByText('Get a new price');
  server.on('post', '/quotes', () => createQuote());
  await userEvent.press(renewButton);
  expect(await findAcceptButton()).toBeEnabled();
});

test('offers a new price when the server finds the quote expired', async () => {
  await renderQuote({
    server: createTestServer().refuse('post', '/loans', 'quote_expired'),
  });
  await acceptWithPin();
  expect(await screen.findByText('Get a new price')).toBeOnTheScreen();
});

test('replays an acceptance with an unknown outcome, though it used the limit', async () => {
  const server = createTestServer().on('post', '/loans', () => {
    server.on('post', '/quotes/preview', () =>
      createQuotePreview({ refusal: { code: 'limit_exceeded' } })
    );
    throw new Refusal('service_unavailable', 503);
  });
  await renderQuote({ server });
  await acceptWithPin();
  await screen.findByText(/busy/);
  await userEvent.press(await findAcceptButton());
  await enterPin(PIN);
  await waitFor(() =>
    expect(server.getRequests('post', '/loans')).toHaveLength(2)
  );
  const keys = server
    .getRequests('post', '/loans')
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys[1]).toBe(keys[0]);
});

test("shows the server's reason when there is no preview", async () => {
  await renderQuote({
    server: createTestServer().refuse('post', '/quotes/preview', 'deal_ended'),
  });
  expect(await screen.findByText(/This deal has ended/)).toBeOnTheScreen();
});
