import type { DeviceState } from '../../dev/device/deviceState.ts';
import type { Borrower } from '../e2e/support/index.ts';
import { createZeroInterestLoan } from '../e2e/support/loans.ts';
import { chooseOption } from '../e2e/support/onboarding.ts';
import { defineScreens } from './catalogue.ts';
import {
  defineFetchStates,
  disconnectDevice,
  stallRequests,
  type Context,
} from './requestStates.ts';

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

function waitForText(text: string | RegExp): Interaction {
  return ({ app }) => app.getText(text).first().waitFor();
}

function disconnectAfterText(text: string): Interaction {
  return async ({ app }) => {
    await app.getText(text).first().waitFor();
    await disconnectDevice(app);
  };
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
  ...defineFetchStates(
    'details',
    /^\/profile$/,
    showScreen(['Personal details'])
  ),
  'details-offline': showScreen(
    ['Personal details'],
    waitForText('Retry'),
    'airplane'
  ),
  'payout-accounts': showScreen(
    ['Payout accounts', 'Add an account'],
    addBankAccount
  ),
  ...defineFetchStates(
    'payout-accounts',
    /^\/payout-accounts$/,
    showScreen(['Payout accounts'])
  ),
  'payout-accounts-offline': showScreen(
    ['Payout accounts'],
    disconnectAfterText('GCash')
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
  ...defineFetchStates(
    'payout-add',
    /^\/payout-institutions$/,
    showScreen(['Payout accounts', 'Add an account'])
  ),
  'payout-add-offline': showScreen(
    ['Payout accounts', 'Add an account'],
    disconnectAfterText('Account number')
  ),
  'notifications': showScreen(['Notifications'], async ({ app }) => {
    await app.getField('Email (optional)').fill('maria@gmail');
    await app.getButton('Save').click();
    await app.getText(/^Enter an email/).waitFor();
  }),
  ...defineFetchStates(
    'notifications',
    /^\/profile$/,
    showScreen(['Notifications'])
  ),
  'notifications-offline': showScreen(
    ['Notifications'],
    disconnectAfterText('On this phone')
  ),
  'change-pin': showScreen(['Change PIN']),
  'change-pin-incorrect': showScreen(['Change PIN'], async ({ app }) => {
    await app.enterPin(NEW_PIN);
    await app.page.getByRole('alert').waitFor();
  }),
  'change-pin-offline': showScreen(
    ['Change PIN'],
    disconnectAfterText('Enter your current PIN')
  ),
  'change-pin-new': showScreen(['Change PIN'], async ({ app }, { pin }) => {
    await app.enterPin(pin);
    await app.getText('Choose a 6-digit PIN').waitFor();
  }),
  'reset-pin': showScreen(['Reset PIN']),
  'reset-pin-verify': showScreen(['Reset PIN', 'Continue'], fillResetForm),
  'reset-pin-refused': showScreen(
    ['Reset PIN', 'Continue'],
    async (context, borrower) => {
      await fillResetForm(context, borrower);
      await context.app.getField('ID number').fill('1234567890123456');
      await context.app.getButton('Reset my PIN').click();
      await context.app.page.getByRole('alert').waitFor();
    }
  ),
  'reset-pin-done': showScreen(
    ['Reset PIN', 'Continue'],
    async (context, borrower) => {
      await fillResetForm(context, borrower);
      await context.app.getButton('Reset my PIN').click();
      await context.app.getText('Your new PIN is ready').waitFor();
    }
  ),
  'deletion': showScreen(['Delete my data'], waitForText('If you ask today')),
  ...defineFetchStates(
    'deletion',
    /^\/profile\/deletion$/,
    showScreen(['Delete my data'])
  ),
  'deletion-offline': showScreen(
    ['Delete my data'],
    disconnectAfterText('If you ask today')
  ),
  'deletion-slow': showScreen(
    ['Delete my data', 'Request deletion'],
    async ({ app }) => {
      await stallRequests(app, /^\/profile\/deletion$/);
      await app.getButton('Yes, delete my data').click();
    }
  ),
  'deletion-requested': showScreen(
    ['Delete my data', 'Request deletion'],
    async ({ app, server }, borrower) => {
      await createZeroInterestLoan(server, borrower);
      await app.getButton('Yes, delete my data').click();
      await app.getButton('Cancel my request').waitFor();
    }
  ),
  'lender': showScreen(['Your lender'], waitForText('Corporate name')),
  ...defineFetchStates('lender', /^\/lender$/, showScreen(['Your lender'])),
  'lender-offline': showScreen(
    ['Your lender'],
    disconnectAfterText('Corporate name')
  ),
  'terms': showScreen(['Terms'], waitForText('Who you borrow from')),
  ...defineFetchStates('terms', /^\/legal\//, showScreen(['Terms'])),
  'terms-offline': showScreen(['Terms'], waitForText('Retry'), 'airplane'),
  'privacy': showScreen(['Privacy Notice'], waitForText('What we collect')),
});
