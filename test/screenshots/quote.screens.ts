import {
  acceptShownQuote,
  openAcceptanceSheet,
  openCashQuote,
  openPurchaseQuote,
} from '../e2e/support/borrowing.ts';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import {
  createCashLoan,
  createZeroInterestLoan,
} from '../e2e/support/loans.ts';
import { defineScreens } from './catalogue.ts';
import { failRequests, hangRequests } from './supportSetup.ts';

interface Context {
  app: AppDriver;
  server: ServerDriver;
}

const PREVIEW_URL = /\/quotes\/preview$/;
const DISCLOSURE_URL = /\/disclosure$/;
const PURCHASE_URL = /\/purchase$/;

async function signIn({ app, server }: Context) {
  const borrower = await server.createApprovedBorrower({
    creditLimit: '150000.00',
    tier: 2,
  });
  await app.openSignedIn(borrower);
  return borrower;
}

async function showCashQuote(context: Context, amount = '15,000') {
  const borrower = await signIn(context);
  await openCashQuote(context.app, amount);
  await context.app.getText(/^Price held/).waitFor();
  return borrower;
}

async function showPurchaseCode(
  context: Context,
  storeName?: string,
  price?: string
) {
  await context.server.setAutoSettle(false);
  const borrower = await signIn(context);
  await openPurchaseQuote(context.app, storeName, price);
  await acceptShownQuote(context.app, borrower);
  await context.app.getButton('Cancel this purchase').waitFor();
}

async function openLoanPage(context: Context, path: string) {
  const loanId = await createZeroInterestLoan(
    context.server,
    await signIn(context)
  );
  await context.app.openLink(`gaan://loans/${loanId}/${path}`);
}

defineScreens('quote', {
  'cash': async (context) => {
    await showCashQuote(context, '150,000');
  },
  'purchase': async (context) => {
    await signIn(context);
    await openPurchaseQuote(context.app, 'Padyak Cycles', '24,990');
  },
  'loading': async (context) => {
    await signIn(context);
    await hangRequests(context.app, PREVIEW_URL);
    await context.app.openLink('gaan://cash');
    await context.app.getButton('See my plan').click();
  },
  'error': async (context) => {
    await signIn(context);
    await failRequests(context.app, PREVIEW_URL);
    await context.app.openLink('gaan://cash');
    await context.app.getButton('See my plan').click();
    await context.app.getButton('Retry').waitFor();
  },
  'consent-missing': async (context) => {
    await showCashQuote(context);
    await context.app.getButton(/^Accept/).click();
  },
  'accepting': async (context) => {
    const borrower = await showCashQuote(context);
    await hangRequests(context.app, /\/loans$/);
    await acceptShownQuote(context.app, borrower);
  },
  'accept-timeout': async (context) => {
    const borrower = await showCashQuote(context);
    await hangRequests(context.app, /\/loans$/);
    await acceptShownQuote(context.app, borrower);
    await context.app.page.getByRole('alert').waitFor({ timeout: 40_000 });
  },
  'over-limit': async ({ app, server }) => {
    await app.openSignedIn(
      await server.createApprovedBorrower({ creditLimit: '2000.00' })
    );
    await openCashQuote(app, '3000');
  },
  'offline': async (context) => {
    await showCashQuote(context);
    await context.app.setDevice({ network: 'airplane' });
  },
  'rooted': async ({ app, server }) => {
    await app.openSignedIn(await server.createApprovedBorrower(), {
      device: { isRooted: true },
    });
    await openPurchaseQuote(app);
  },
  'expired': async (context) => {
    const borrower = await showCashQuote(context);
    await context.server.advanceClock(31 * 60_000);
    await acceptShownQuote(context.app, borrower);
    await context.app.getButton('Get a new price').waitFor();
  },
  'schedule': async (context) => {
    await showCashQuote(context);
    await context.app.getText('Full schedule').click();
  },
  'disclosure-sheet': async (context) => {
    await showCashQuote(context);
    await context.app.getText('disclosure and terms').click();
  },
  'disclosure-term': async (context) => {
    await showCashQuote(context);
    await context.app.getText('disclosure and terms').click();
    await context.app.getText('Finance charge').click();
    await context.app.getButton('Got it').waitFor();
  },
  'pin': async (context) => {
    await showCashQuote(context);
    await openAcceptanceSheet(context.app);
  },
  'disclosure': async (context) => {
    const loanId = await createCashLoan(context.server, await signIn(context));
    await context.app.openLink(`gaan://loans/${loanId}/disclosure`);
    await context.app.getButton('Save or share').waitFor();
  },
  'disclosure-schedule': async (context) => {
    await openLoanPage(context, 'disclosure');
    await context.app
      .getText('Certificate of Authority')
      .evaluate((row) => row.scrollIntoView());
  },
  'disclosure-loading': async (context) => {
    await hangRequests(context.app, DISCLOSURE_URL);
    await openLoanPage(context, 'disclosure');
    await context.app.getText('Disclosure statement').waitFor();
  },
  'disclosure-error': async (context) => {
    await failRequests(context.app, DISCLOSURE_URL);
    await openLoanPage(context, 'disclosure');
    await context.app.getButton('Retry').waitFor();
  },
  'purchase-code-loading': async (context) => {
    await hangRequests(context.app, PURCHASE_URL);
    await openLoanPage(context, 'purchase-code');
    await context.app.getText('Your purchase').waitFor();
  },
  'purchase-code-error': async (context) => {
    await failRequests(context.app, PURCHASE_URL);
    await openLoanPage(context, 'purchase-code');
    await context.app.getButton('Retry').waitFor();
  },
  'purchase-code-offline': async (context) => {
    await showPurchaseCode(context);
    await context.app.setDevice({ network: 'airplane' });
  },
  'purchase-code': (context) => showPurchaseCode(context),
  'purchase-code-online': (context) =>
    showPurchaseCode(context, 'Dunong Computers', '32,990'),
  'purchase-cancel': async (context) => {
    await showPurchaseCode(context);
    await context.app.getButton('Cancel this purchase').click();
  },
  'purchase-cancelled': async (context) => {
    await showPurchaseCode(context);
    await context.app.getButton('Cancel this purchase').click();
    await context.app.getButton('Yes, cancel it').click();
    await context.app.getText('Purchase cancelled').waitFor();
  },
  'purchase-returned': async (context) => {
    const { app, server } = context;
    await showPurchaseCode(context);
    const code = await app.getText(/^\w{4}-\w{4}$/).textContent();
    const { token } = await server.post<{ token: string }>('/dev/staff', {
      role: 'cashier',
    });
    const { sale } = await server.postMoney<{ sale: { id: string } }>(
      '/checkout/redemptions',
      { code },
      token
    );
    for (const action of ['handover', 'return']) {
      await server.postMoney(`/checkout/sales/${sale.id}/${action}`, {}, token);
    }
    await app.getText('Item returned').waitFor();
  },
  'purchase-handed-over': async (context) => {
    await openLoanPage(context, 'purchase-code');
    await context.app.getText("It's yours!").waitFor();
  },
});
