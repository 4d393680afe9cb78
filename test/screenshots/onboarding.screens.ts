import type { DeviceState } from '../../dev/device/deviceState.ts';
import { createReviewApplicant } from '../e2e/support/chat.ts';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import {
  advanceOnboarding,
  chooseOption,
  completeOnboarding,
  ONBOARDING_PIN,
  submitPhoto,
  type StepHeading,
} from '../e2e/support/onboarding.ts';
import { defineScreens } from './catalogue.ts';
import { failRequests, hangRequests } from './supportSetup.ts';

interface Context {
  app: AppDriver;
  server: ServerDriver;
}

const LOCALITIES_URL = /\/localities$/;
const PHOTO_URL = /\/kyc\/photos\//;

function showStep(
  heading: StepHeading,
  interact?: (app: AppDriver) => Promise<unknown>,
  device?: Partial<DeviceState>
) {
  return async ({ app, server }: Context) => {
    await app.openSignedIn(await server.createApplicant(), { device });
    await advanceOnboarding(app, heading);
    await interact?.(app);
  };
}

function showReview(text: string, device?: Partial<DeviceState>) {
  return async ({ app, server }: Context) => {
    const applicant = await createReviewApplicant(server, 'Nina Ramos');
    await app.openSignedIn(applicant, { device });
    await app.getText(text).first().waitFor();
  };
}

function showSubmission(network: DeviceState['network'], text: string) {
  return showStep('Choose a 6-digit PIN', async (app) => {
    await app.setDevice({ network });
    await app.enterPin(ONBOARDING_PIN + ONBOARDING_PIN);
    await app.getText(text).waitFor();
  });
}

defineScreens('onboarding', {
  'personal': showStep('About you'),
  'personal-errors': showStep('About you', async (app) => {
    await app.getText('Not Filipino').click();
    await app.getButton('Continue').click();
  }),
  'personal-offline': showStep('About you', (app) =>
    app.setDevice({ network: 'airplane' })
  ),
  'address': showStep('Where do you live?', (app) =>
    chooseOption(app, 'Province', 'Cebu')
  ),
  'address-loading': async (context) => {
    await hangRequests(context.app, LOCALITIES_URL);
    await showStep('Where do you live?')(context);
  },
  'address-error': async (context) => {
    await failRequests(context.app, LOCALITIES_URL);
    await showStep('Where do you live?')(context);
    await context.app.getButton('Retry').waitFor();
  },
  'address-abroad': showStep('Where do you live?', (app) =>
    chooseOption(app, 'Province', 'Outside the Philippines')
  ),
  'income': showStep('Your income', (app) =>
    app.getField('Monthly income').fill('30,000')
  ),
  'id-error': showStep('Your ID', async (app) => {
    await chooseOption(app, 'Type of ID', 'National ID (PhilSys)');
    await app.getField('ID number').fill('1234-5678-9012');
    await app.getButton('Continue').click();
    await app.getText(/^Use the 16-digit/).waitFor();
  }),
  'camera-notice': showStep('Photo of your ID'),
  'camera-blocked': showStep('Photo of your ID', undefined, {
    cameraPermission: 'blocked',
  }),
  'id-photo': showStep('Photo of your ID', (app) =>
    app.getButton('Allow camera').click()
  ),
  'id-photo-uploading': showStep('Photo of your ID', async (app) => {
    await hangRequests(app, PHOTO_URL);
    await app.getButton('Allow camera').click();
    await submitPhoto(app);
  }),
  'id-photo-failed': showStep('Photo of your ID', async (app) => {
    await failRequests(app, PHOTO_URL);
    await app.getButton('Allow camera').click();
    await submitPhoto(app);
    await app.page.getByRole('alert').waitFor();
  }),
  'selfie': showStep('Take a selfie'),
  'selfie-preview': showStep('Take a selfie', (app) =>
    app.getButton('Take photo').click()
  ),
  'selfie-retake': showStep(
    'Take a selfie',
    async (app) => {
      await submitPhoto(app);
      await app.getText(/^We couldn't see your face/).waitFor();
    },
    { frontCameraPhoto: 'no-face' }
  ),
  'location': showStep('Confirm your area'),
  'location-declined': showStep(
    'Confirm your area',
    (app) => app.getButton('Share my location').click(),
    { locationPermission: 'denied' }
  ),
  'payout': showStep('Where should we send cash?', (app) =>
    chooseOption(app, 'Bank or e-wallet', 'GCash')
  ),
  'review': showStep('Check your details'),
  'pin': showStep('Choose a 6-digit PIN', (app) => app.enterPin('1357')),
  'submitting': showSubmission('no-response', 'Checking your application'),
  'submit-failed': showSubmission(
    'airplane',
    "We couldn't finish your application"
  ),
  'approved': async ({ app, server }) => {
    await app.openSignedIn(await server.createApplicant());
    await completeOnboarding(app, { monthlyIncome: '120000' });
    await app.getText('Approved').waitFor();
  },
  'under-review': showReview('Under review'),
  'not-eligible': async ({ app, server }) => {
    await app.openSignedIn(await server.signInAs('Not eligible'));
    await app.getText('Not eligible').first().waitFor();
  },
  'result-loading': async (context) => {
    await hangRequests(context.app, /\/kyc$/);
    await showReview('Your application')(context);
  },
  'result-offline': showReview('Retry', { network: 'airplane' }),
});
