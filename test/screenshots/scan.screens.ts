import type { Schemas } from '../../src/types/index.ts';
import type { ServerDriver } from '../e2e/support/index.ts';
import {
  createCreditPurchase,
  fetchSamplePayload,
  openScanner,
} from '../e2e/support/scan.ts';
import { defineScreens } from './catalogue.ts';
import {
  defineFetchStates,
  disconnectDevice,
  failRequests,
  stallRequests,
  type Context,
} from './requestStates.ts';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };
const DAY_MS = 24 * 60 * 60 * 1000;

async function scanSample({ app, server }: Context, id: string) {
  const borrower = await server.createApprovedBorrower();
  await openScanner(app, borrower);
  await app.showQrCode(await fetchSamplePayload(server, id));
  return borrower;
}

async function openPinSheet(context: Context) {
  const borrower = await scanSample(context, 'merchant');
  await context.app.getField('Amount').fill('500');
  await context.app.getButton('Pay ₱500.00').click();
  await context.app.getText('Enter your PIN').waitFor();
  return borrower;
}

/** A failed, a paid and a partly refunded purchase. */
async function createHistory(server: ServerDriver) {
  const borrower = await server.createApprovedBorrower();
  const failedId = await createCreditPurchase(server, borrower, {
    amount: '180.00',
    sampleId: 'tip',
    status: 'failed',
  });
  await createCreditPurchase(server, borrower);
  const refundedId = await createCreditPurchase(server, borrower, {
    amount: '2000.00',
    sampleId: 'fee',
  });
  const refund = { purchaseId: refundedId, amount: '300.00' };
  await server.post('/dev/gateway/refunds', refund);
  return { borrower, failedId, refundedId };
}

async function openCreditLine({ app, server }: Context, dayCount = 0) {
  const { borrower } = await createHistory(server);
  await server.advanceClock(dayCount * DAY_MS);
  await app.openSignedIn(borrower, { link: 'gaan://credit-line' });
}

async function openEmptyCreditLine({ app, server }: Context) {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower, { link: 'gaan://credit-line' });
}

async function openPastBills(context: Context) {
  await openEmptyCreditLine(context);
  await context.app.getText('Past bills').click();
}

async function openCurrentBill({ app, server }: Context) {
  const { borrower } = await createHistory(server);
  const { bill } = await server.get<Schemas['CreditLine']>(
    '/credit-line',
    borrower.token
  );
  await app.openSignedIn(borrower, { link: `gaan://loans/${bill?.id}` });
  await app.getText('See your purchases').click();
}

async function openReceipt({ app, server }: Context) {
  const borrower = await server.createApprovedBorrower();
  const purchaseId = await createCreditPurchase(server, borrower);
  await app.openSignedIn(borrower, { link: `gaan://purchases/${purchaseId}` });
}

function describeProblem(id: string) {
  return async (context: Context) => {
    await scanSample(context, id);
    await context.app.getButton('Scan again').waitFor();
  };
}

function describeDevice(
  device: NonNullable<Parameters<typeof openScanner>[2]>['device'],
  expectedText: string
) {
  return async ({ app, server }: Context) => {
    const borrower = await server.createApprovedBorrower();
    await app.openSignedIn(borrower, { link: 'gaan://scan', device });
    await app.getText(expectedText).waitFor();
  };
}

defineScreens('scan', {
  'camera-notice': describeDevice({}, 'Allow camera'),
  'camera-blocked': describeDevice(
    { cameraPermission: 'blocked' },
    'Open Settings'
  ),
  'camera-error': describeDevice(
    { cameraPermission: 'unavailable' },
    "The camera didn't start"
  ),
  'offline': describeDevice({ network: 'airplane' }, "You're offline"),
  'rooted': describeDevice({ isRooted: true }, 'Scan to Pay is paused'),
  'scanner': async ({ app, server }) => {
    await openScanner(app, await server.createApprovedBorrower());
    await app.getButton('Turn on the flashlight').waitFor();
  },
  'scanner-slow': async (context) => {
    await stallRequests(context.app, /^\/scan\/decode$/);
    await scanSample(context, 'merchant');
    await context.app.getText('Reading the code…').waitFor();
  },
  'personal-code': describeProblem('personal'),
  'foreign-code': describeProblem('foreign'),
  'damaged-code': describeProblem('damaged'),
  'pay-fixed': async (context) => {
    await scanSample(context, 'fixed');
    await context.app.getText('Set by the store').waitFor();
  },
  'pay-fee-over-limit': async (context) => {
    await scanSample(context, 'fee');
    await context.app.getField('Amount').fill('48,000');
    await context.app.getButton('Pay ₱48,720.00').waitFor();
  },
  'pay-tip-error': async (context) => {
    await scanSample(context, 'tip');
    await context.app.getField('Amount').fill('180,50');
    await context.app.getButton('Pay').click();
  },
  'pay-pin': async (context) => {
    await openPinSheet(context);
  },
  'pay-slow': async (context) => {
    await stallRequests(context.app, /^\/scan\/pay$/);
    await context.app.enterPin((await openPinSheet(context)).pin);
  },
  'pay-error': async (context) => {
    await failRequests(context.app, /^\/scan\/pay$/);
    await context.app.enterPin((await openPinSheet(context)).pin);
    await context.app.page.getByRole('alert').waitFor();
  },
  'pay-offline': async (context) => {
    await scanSample(context, 'fixed');
    await context.app.getText('Set by the store').waitFor();
    await disconnectDevice(context.app);
  },
  ...defineFetchStates('receipt', /^\/credit-line\/purchases\//, openReceipt),
  'receipt-offline': async (context) => {
    await openReceipt(context);
    await context.app.getText('Paid').waitFor();
    await disconnectDevice(context.app);
  },
  'receipt-pending': async (context) => {
    const { pin } = await openPinSheet(context);
    // The fake gateway posts a purchase within a second, so keep the first response.
    const payment = context.app.page.waitForResponse('**/scan/pay');
    await context.app.page.route('**/credit-line/purchases/*', async (route) =>
      route.fulfill({
        body: await (await payment).body(),
        headers: CORS_HEADERS,
      })
    );
    await context.app.enterPin(pin);
    await context.app.getText('Paying the store…').waitFor();
  },
  'receipt-paid': async (context) => {
    await context.app.enterPin((await openPinSheet(context)).pin);
    await context.app.getText('Paid').waitFor();
  },
  'receipt-failed': async ({ app, server }) => {
    const { borrower, failedId } = await createHistory(server);
    await app.openSignedIn(borrower, { link: `gaan://purchases/${failedId}` });
    await app.getText("It didn't go through").waitFor();
  },
  'receipt-refunded': async ({ app, server }) => {
    const { borrower, refundedId } = await createHistory(server);
    await app.openSignedIn(borrower, {
      link: `gaan://purchases/${refundedId}`,
    });
    await app.getText('Partly refunded').waitFor();
  },
  'credit-line': async (context) => {
    await openCreditLine(context);
    await context.app.getText('Kape Tayo').waitFor();
  },
  'credit-line-offline': async (context) => {
    await openCreditLine(context);
    await context.app.getText('Kape Tayo').waitFor();
    await context.app.setDevice({ network: 'airplane' });
  },
  'credit-line-empty': async (context) => {
    await openEmptyCreditLine(context);
    await context.app.getText('No purchases yet').waitFor();
  },
  ...defineFetchStates('credit-line', /^\/credit-line/, openEmptyCreditLine),
  'past-bills-empty': async (context) => {
    await openPastBills(context);
    await context.app.getText('No past bills').waitFor();
  },
  ...defineFetchStates('past-bills', /^\/credit-line\/bills$/, openPastBills),
  'past-bills': async (context) => {
    await openCreditLine(context, 31);
    await context.app.getText('Past bills').click();
    await context.app.getText('₱2,230.00').waitFor();
  },
  'bill-overdue': async (context) => {
    await openCreditLine(context, 50);
    await context.app.getText('See bill').click();
    await context.app.getText('Kidlat Fuel Stop').waitFor();
  },
  ...defineFetchStates('bill', /^\/credit-line\/purchases$/, openCurrentBill),
  'bill-offline': async (context) => {
    await openCurrentBill(context);
    await context.app.getText('Kidlat Fuel Stop').waitFor();
    await disconnectDevice(context.app);
  },
});
