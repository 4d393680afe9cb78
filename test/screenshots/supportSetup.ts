import {
  createAgent,
  createNamedBorrower,
  sendQuestion,
  sendReply,
  type Person,
} from '../e2e/support/chat.ts';
import {
  expect,
  type AppDriver,
  type ServerDriver,
} from '../e2e/support/index.ts';

/** A borrower with a cash loan and a payment, whose last question is unanswered. */
export async function createConversation(
  server: ServerDriver,
  fullName: string
) {
  const borrower = await createNamedBorrower(server, fullName);
  const agent = await createAgent(server);
  const paymentId = await createPayment(server, borrower);
  const attachment = { kind: 'payment', id: paymentId } as const;
  await sendQuestion(
    server,
    borrower,
    'Hi po, I paid this morning. Na-receive na ba?',
    attachment
  );
  await server.advanceClock(200_000);
  await server.post(
    `/agent/borrowers/${borrower.userId}/chat/read`,
    { lastSeq: 1 },
    agent.token
  );
  await sendReply(
    server,
    agent,
    borrower,
    'Yes, ₱974.00 came in, and it counts as on time.'
  );
  await sendQuestion(server, borrower, 'Salamat! Can I move my next due date?');
  return { borrower, agent };
}

async function createPayment(
  server: ServerDriver,
  { token, pin }: Person & { pin: string }
) {
  type Created = { id: string };
  const terms = { product: 'cash', principal: '20000.00', termMonths: 12 };
  const quote = await server.postMoney<Created>('/quotes', terms, token);
  const loan = await server.postMoney<Created>(
    '/loans',
    { quoteId: quote.id, pin },
    token
  );
  await server.advanceClock(60_000);
  const payment = { loanId: loan.id, method: 'wallet', amount: '974.00' };
  await expect
    .poll(() => server.get(`/loans/${loan.id}`, token))
    .toMatchObject({ disbursedAt: expect.any(String) });
  return (await server.postMoney<Created>('/payments', payment, token)).id;
}

/** Leaves every request that matches `url` unanswered. */
export function hangRequests(app: AppDriver, url: RegExp) {
  return app.page.route(url, () => undefined);
}

/** Answers every request that matches `url` with `json`. */
export function stubRequests(
  app: AppDriver,
  url: RegExp,
  json: object,
  status = 200
) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return app.page.route(url, (route) =>
    route.fulfill({ status, json, headers })
  );
}

export function failRequests(app: AppDriver, url: RegExp) {
  return stubRequests(app, url, { code: 'internal_error' }, 500);
}
