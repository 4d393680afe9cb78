import type { Schemas } from '../../../src/types';
import type { Borrower, ServerDriver } from './ServerDriver.ts';

async function acceptQuote(
  server: ServerDriver,
  { token, pin }: Borrower,
  request: object
): Promise<string> {
  const quote = await server.post<{ id: string }>('/quotes', request, token);
  const loan = await server.postMoney<Schemas['Loan']>(
    '/loans',
    { quoteId: quote.id, pin },
    token
  );
  return loan.id;
}

/** ₱11,690 at 0% over 12 months, handed over: ₱974 a month. Returns the loan's id. */
export async function createZeroInterestLoan(
  server: ServerDriver,
  borrower: Borrower,
  itemName = 'Refrigerator'
): Promise<string> {
  const deals = await server.get<{ items: Schemas['Deal'][] }>(
    '/deals',
    borrower.token
  );
  const deal = deals.items.find(
    ({ monthlyRate, downPaymentRate, terms }) =>
      monthlyRate === '0.0000' &&
      downPaymentRate === '0.0000' &&
      terms.includes(12)
  );
  const loanId = await acceptQuote(server, borrower, {
    product: 'installment',
    principal: '11690.00',
    termMonths: 12,
    dealId: deal?.id,
    itemName,
  });
  await server.post(`/dev/loans/${loanId}/handover`);
  return loanId;
}

/** At the borrower's cash rate over 12 months, sent. Returns the loan's id. */
export async function createCashLoan(
  server: ServerDriver,
  borrower: Borrower,
  principal = '20000.00'
): Promise<string> {
  const loanId = await acceptQuote(server, borrower, {
    product: 'cash',
    principal,
    termMonths: 12,
  });
  // Setting the clock completes the payouts in progress.
  await server.advanceClock(0);
  return loanId;
}

export function startPayment(
  server: ServerDriver,
  { token }: Borrower,
  request: Schemas['PaymentRequest']
) {
  return server.postMoney<Schemas['Payment']>('/payments', request, token);
}
