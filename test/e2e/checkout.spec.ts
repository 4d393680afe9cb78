import type { Schemas } from '../../src/types/index.ts';
import { acceptShownQuote, openPurchaseQuote } from './support/borrowing.ts';
import { expect, test, type AppDriver } from './support/index.ts';
import {
  acceptStoreRequest,
  createCashier,
  startSale,
} from './support/scan.ts';

const ONLINE_STORE_NAME = 'Dunong Computers';

async function redeemTypedCode(cashierApp: AppDriver, code: string) {
  await cashierApp.openTab('Redeem');
  await cashierApp.getButton('Type the code').click();
  await cashierApp.getField('Code').fill(code);
  await cashierApp.getButton('Continue').click();
}

test('a cashier and a borrower complete a sale on two phones', async ({
  app: cashierApp,
  createApp,
  server,
}) => {
  await cashierApp.openSignedIn(await createCashier(server));
  const code = await startSale(cashierApp);

  const borrower = await server.createApprovedBorrower();
  const borrowerApp = await createApp({ width: 390, height: 844 });
  await borrowerApp.openSignedIn(borrower);
  await borrowerApp.openTab('Shop');
  await borrowerApp.getButton('Scan store QR').click();
  await borrowerApp.getButton('Allow camera').click();
  await borrowerApp.showQrCode(`gaan://store-request/${code.replace('-', '')}`);
  await expect(cashierApp.getText('Customer is choosing a plan')).toBeVisible();

  await borrowerApp.getButton('See my plan').click();
  await acceptShownQuote(borrowerApp, borrower);
  await expect(cashierApp.getText('Collect from the customer')).toBeVisible();
  await expect(cashierApp.getText('Maria Santos')).toBeVisible();

  await cashierApp.getButton('Confirm handover').click();
  await cashierApp.getButton('Yes, handed over').click();
  await expect(cashierApp.getText('Item handed over')).toBeVisible();
  await expect(borrowerApp.getButton('View my loan')).toBeVisible();
});

test("an online store's dispatch starts the borrower's loan", async ({
  app: borrowerApp,
  createApp,
  server,
}) => {
  // With autoSettle, the dev server confirms the purchase instead of the cashier.
  await server.post('/dev/settings', { autoSettle: false });
  const borrower = await server.createApprovedBorrower();
  const deals = await server.get<{ items: Schemas['Deal'][] }>(
    '/deals',
    borrower.token
  );
  const deal = deals.items.find(
    ({ storeName }) => storeName === ONLINE_STORE_NAME
  );
  const cashier = await server.post<{ token: string }>('/dev/staff', {
    role: 'cashier',
    storeId: deal?.storeId,
  });
  await borrowerApp.openSignedIn(borrower);
  await openPurchaseQuote(borrowerApp, ONLINE_STORE_NAME, '20,000');
  await acceptShownQuote(borrowerApp, borrower);
  const code = await borrowerApp
    .getText(/^[0-9A-Z]{4}-[0-9A-Z]{4}$/)
    .innerText();

  const cashierApp = await createApp({ width: 390, height: 844 });
  await cashierApp.openSignedIn(cashier);
  await redeemTypedCode(cashierApp, code);
  await cashierApp.getButton('Confirm dispatch').click();
  await cashierApp.getButton('Yes, dispatched').click();

  await expect(cashierApp.getText('Item dispatched')).toBeVisible();
  await expect(borrowerApp.getButton('View my loan')).toBeVisible();
});

test('a return found by its code shows the refund on both phones', async ({
  app: cashierApp,
  createApp,
  server,
}) => {
  const cashier = await createCashier(server);
  const borrower = await server.createApprovedBorrower();
  const sale = await server.post<Schemas['Sale']>(
    '/checkout/sales',
    { itemName: 'Refrigerator', price: '11690.00' },
    cashier.token
  );
  const { code, loanId } = await acceptStoreRequest(
    server,
    borrower,
    sale.request?.code ?? ''
  );
  await server.post(`/dev/loans/${loanId}/handover`);
  const borrowerApp = await createApp({ width: 390, height: 844 });
  await borrowerApp.openSignedIn(borrower, {
    link: `gaan://loans/${loanId}/purchase-code`,
  });

  await cashierApp.openSignedIn(cashier);
  await redeemTypedCode(cashierApp, code.toLowerCase());
  await cashierApp.getButton('Record a return').click();
  await cashierApp.getButton('Yes, record it').click();

  await expect(cashierApp.getText('Refund to the customer')).toBeVisible();
  await expect(cashierApp.getText('₱3,669.41')).toBeVisible();
  await expect(borrowerApp.getText(/₱3,669\.41/)).toBeVisible();
});
