import type { Schemas } from '../../../src/types/index.ts';
import type { AppDriver, OpenOptions } from './AppDriver.ts';
import type { Borrower, ServerDriver } from './ServerDriver.ts';

export async function fetchSamplePayload(server: ServerDriver, id: string) {
  const { items } = await server.get<{
    items: { id: string; payload: string }[];
  }>('/dev/qr-codes');
  const sample = items.find((item) => item.id === id);
  if (sample === undefined) {
    throw new Error(`No sample QR code has the id "${id}"`);
  }
  return sample.payload;
}

export async function openScanner(
  app: AppDriver,
  borrower: Borrower,
  options?: OpenOptions
) {
  await app.openSignedIn(borrower, { link: 'gaan://scan', ...options });
  await app.getButton('Allow camera').click();
}

/** Pays the sample `sampleId`, and returns the purchase's id once it has `status`. */
export async function createCreditPurchase(
  server: ServerDriver,
  { token, pin }: Borrower,
  { amount = '500.00', sampleId = 'merchant', status = 'succeeded' } = {}
) {
  const payload = await fetchSamplePayload(server, sampleId);
  const { id } = await server.postMoney<Schemas['CreditPurchase']>(
    '/scan/pay',
    { payload, amount, pin },
    token
  );
  await server.post('/dev/gateway/events', { paymentId: id, status });
  return id;
}

/** A cashier of the 0% store. */
export function createCashier(server: ServerDriver) {
  return server.post<{ token: string }>('/dev/staff', { role: 'cashier' });
}

/** Enters a ₱11,690 sale on the cashier's phone, and returns its code. */
export async function startSale(cashierApp: AppDriver) {
  await cashierApp.getField('Item').fill('Refrigerator, 7 cu ft');
  await cashierApp.getField('Price').fill('11,690');
  await cashierApp.getButton('Show QR').click();
  return cashierApp.getText(/^[0-9A-Z]{4}-[0-9A-Z]{4}$/).innerText();
}

/** Accepts the store's deal with a down payment. */
export async function acceptStoreRequest(
  server: ServerDriver,
  { token, pin }: Borrower,
  code: string
) {
  const request = await server.post<Schemas['ScannedStoreRequest']>(
    '/store-requests/scans',
    { code },
    token
  );
  const terms = {
    product: 'installment',
    principal: request.price,
    termMonths: 12,
    dealId: request.offers.at(-1)?.dealId,
    storeRequestCode: code,
  };
  const quote = await server.post<{ id: string }>('/quotes', terms, token);
  const body = { quoteId: quote.id, pin };
  const loan = await server.postMoney<{ id: string }>('/loans', body, token);
  const path = `/loans/${loan.id}/purchase`;
  return server.get<Schemas['StorePurchase']>(path, token);
}
