import type { DeviceState } from '../../dev/device/deviceState.ts';
import type {
  AppDriver,
  Borrower,
  ServerDriver,
} from '../e2e/support/index.ts';
import { createZeroInterestLoan } from '../e2e/support/loans.ts';
import { chooseOption } from '../e2e/support/onboarding.ts';
import { defineScreens } from './catalogue.ts';

interface Context {
  app: AppDriver;
  server: ServerDriver;
}

type Interaction = (context: Context, borrower: Borrower) => Promise<unknown>;

const NEW_PIN = '975310';

/** Opens Profile, presses each text in turn, and then runs `interact`. */
function showScreen(
  path: string[],
  interact?: Interaction,
  network: DeviceState['network'] = 'online'
) {
  return async (context: Context) => {
    const { app, server } = context;
    const borrower = await server.createApprovedBorrower();
    await app.openSignedIn(borrower, {
      link: 'gaan://profile',
      device: { network },
    });
    await app.getText('Security').waitFor();
    for (const text of path) {
      await app.getText(text).last().click();
    }
    await interact?.(context, borrower);
  };
}

/** Leaves the requests that match `url` unanswered. */
function showLoading(path: string[], url: RegExp) {
  return async (context: Context) => {
    await context.app.page.route(url, () => undefined);
    await showScreen(path)(context);
  };
}

function waitForText(text: string | RegExp): Interaction {
  return ({ app }) => app.getText(text).first().waitFor();
}

const addBankAccount: Interaction = async ({ app }, borrower) => {
  await chooseOption(app, 'Bank or e-wallet', 'Security Bank');
  await app.getField('Account number').fill('1234567890');
  await app.getButton('Save account').click();
  await app.enterPin(borrower.pin);
  await app.getText('•••• 7890').waitFor();
};

const fillResetForm: Interaction = async ({ app, server }, borrower) => {
  await app.enterPin(NEW_PIN + NEW_PIN);
  await app.getField('ID number').fill(borrower.idNumber);
  await app
    .getField('6-digit code')
    .fill(await server.fetchCode(borrower.phone));
};

defineScreens('profile', {
  'menu': showScreen([], waitForText('Maria Santos')),
  'menu-offline': showScreen([], waitForText("You're offline"), 'airplane'),
  'sign-out': showScreen(['Sign out']),
  'details': showScreen(['Personal details'], waitForText('Liwayway Foods')),
  'details-loading': showLoading(['Personal details'], /\/profile$/),
  'details-offline': showScreen(
    ['Personal details'],
    waitForText('Retry'),
    'airplane'
  ),
  'payout-accounts': showScreen(
    ['Payout accounts', 'Add an account'],
    addBankAccount
  ),
  'payout-remove': showScreen(
    ['Payout accounts', 'Add an account'],
    async (context, borrower) => {
      await addBankAccount(context, borrower);
      await context.app.getButton(/^Remove Security Bank/).click();
    }
  ),
  'payout-add': showScreen(['Payout accounts', 'Add an account'], ({ app }) =>
    app.getButton('Save account').click()
  ),
  'notifications': showScreen(['Notifications and email'], async ({ app }) => {
    await app.getField('Email (optional)').fill('maria@gmail');
    await app.getButton('Save').click();
    await app.getText(/^Enter an email/).waitFor();
  }),
  'change-pin': showScreen(['Change PIN']),
  'reset-pin': showScreen(['Reset a forgotten PIN']),
  'reset-pin-verify': showScreen(
    ['Reset a forgotten PIN', 'Continue'],
    fillResetForm
  ),
  'reset-pin-done': showScreen(
    ['Reset a forgotten PIN', 'Continue'],
    async (context, borrower) => {
      await fillResetForm(context, borrower);
      await context.app.getButton('Reset my PIN').click();
      await context.app.getText('Your new PIN is ready').waitFor();
    }
  ),
  'deletion': showScreen(['Delete my data'], waitForText('If you ask today')),
  'deletion-requested': showScreen(
    ['Delete my data', 'Request deletion'],
    async ({ app, server }, borrower) => {
      await createZeroInterestLoan(server, borrower);
      await app.getButton('Yes, delete my data').click();
      await app.getButton('Withdraw my request').waitFor();
    }
  ),
  'lender': showScreen(['Your lender'], waitForText('Corporate name')),
  'terms': showScreen(['Terms'], waitForText('Who you borrow from')),
  'terms-loading': showLoading(['Terms'], /\/legal\//),
  'privacy': showScreen(['Privacy Notice'], waitForText('What we collect')),
});
