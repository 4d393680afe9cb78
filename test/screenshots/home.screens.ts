import { defineScreens } from './catalogue.ts';
import {
  defineLoginState,
  defineQueryStates,
  openAsLogin,
} from './loanStates.ts';

defineScreens('home', {
  'due': defineLoginState('Due', 'home', /^Next payment/),
  'overdue': defineLoginState('Overdue', 'home', 'New borrowing is paused'),
  'no-loans': defineLoginState('Approved', 'home', 'No loans yet'),
  'apply': async (context) => {
    await openAsLogin(context, 'Approved', 'home');
    await context.app.getButton('Apply').click();
    await context.app.getText('Borrow cash').waitFor();
  },
  'rooted-long-name': async ({ app, server }) => {
    await app.openSignedIn(await server.signInAs('Tier 5'), {
      device: { isRooted: true },
    });
    await app.getText(/rooted or jailbroken/).waitFor();
  },
  ...defineQueryStates('home', 'Due', 'home', /^\/account$/, /^Next payment/),
});
