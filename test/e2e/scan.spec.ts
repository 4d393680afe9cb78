import type { Schemas } from '../../src/types/index.ts';
import { expect, test } from './support/index.ts';
import {
  createCreditPurchase,
  fetchSamplePayload,
  openScanner,
} from './support/scan.ts';

test('acceptance 6: a ₱500 scan posts and lowers the limit by ₱500', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower();
  await openScanner(app, borrower);
  await app.showQrCode(await fetchSamplePayload(server, 'merchant'));
  await expect(app.getText('Aling Nena Grocery')).toBeVisible();
  await app.getField('Amount').fill('500');
  await app.getButton('Pay ₱500.00').click();
  await app.enterPin(borrower.pin);
  await expect(app.getText('Paid')).toBeVisible();

  await app.getButton('See bill').click();
  await expect(app.getText('₱44,500.00')).toBeVisible();
  const { items } = await server.get<{ items: Schemas['CreditPurchase'][] }>(
    '/credit-line/purchases',
    borrower.token
  );
  expect(items).toMatchObject([{ status: 'posted', amount: '500.00' }]);
});

test('scans again after a personal code', async ({ app, server }) => {
  await openScanner(app, await server.createApprovedBorrower());
  await app.showQrCode(await fetchSamplePayload(server, 'personal'));
  await expect(app.getText('This is a personal code')).toBeVisible();
  await app.getButton('Scan again').click();
  await app.showQrCode(await fetchSamplePayload(server, 'fixed'));
  await expect(app.getButton('Pay ₱1,249.50')).toBeEnabled();
});

test('a refund lowers the bill live', async ({ app, server }) => {
  const borrower = await server.createApprovedBorrower();
  const purchaseId = await createCreditPurchase(server, borrower);
  await app.openSignedIn(borrower, { link: 'gaan://credit-line' });
  await expect(app.getButton('Pay ₱500.00')).toBeVisible();
  await server.post('/dev/gateway/refunds', { purchaseId, amount: '120.00' });
  await expect(app.getButton('Pay ₱380.00')).toBeVisible();
});
