import { createPhoneNumber, type AppDriver } from '../e2e/support/index.ts';
import { defineScreens } from './catalogue.ts';
import { failRequests, hangRequests } from './supportSetup.ts';

async function requestCode(app: AppDriver, phone = createPhoneNumber()) {
  await app.openSignedOut();
  await app.getField('Mobile number').fill(phone);
  await app.getButton('Send my code').click();
}

defineScreens('auth', {
  'welcome': async ({ app }) => {
    await app.openSignedOut();
    await app.getField('Mobile number').fill('917 555 0142');
  },
  'welcome-error': async ({ app }) => {
    await requestCode(app, '0281234567');
    await app.page.getByRole('alert').waitFor();
  },
  'welcome-offline': async ({ app }) => {
    await app.openSignedOut({ device: { network: 'airplane' } });
    await app.getText("You're offline").waitFor();
  },
  'welcome-sending': async ({ app }) => {
    await hangRequests(app, /\/auth\//);
    await requestCode(app);
  },
  'welcome-failed': async ({ app }) => {
    await failRequests(app, /\/auth\//);
    await requestCode(app);
    await app.page.getByRole('alert').waitFor();
  },
  'code': async ({ app }) => {
    await requestCode(app);
    await app.getField('6-digit code').fill('482');
  },
  'code-offline': async ({ app }) => {
    await requestCode(app);
    await app.getField('6-digit code').waitFor();
    await app.setDevice({ network: 'airplane' });
  },
  'code-checking': async ({ app }) => {
    await requestCode(app);
    await app.getField('6-digit code').waitFor();
    await hangRequests(app, /\/auth\//);
    await app.getField('6-digit code').fill('482915');
  },
  'code-error': async ({ app }) => {
    await requestCode(app);
    await app.getField('6-digit code').fill('000000');
    await app.page.getByRole('alert').waitFor();
  },
});
