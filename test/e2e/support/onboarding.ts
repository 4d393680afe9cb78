import { randomInt } from 'node:crypto';
import type { AppDriver } from './AppDriver.ts';

export const ONBOARDING_PIN = '135790';

export interface OnboardingOptions {
  fullName?: string;
  citizenship?: 'Filipino' | 'Not Filipino';
  monthlyIncome?: string;
  /** A PhilSys card number. Random by default, since a duplicate goes to review. */
  idNumber?: string;
}

type StepAction = (app: AppDriver, options: OnboardingOptions) => Promise<void>;

export function createIdNumber(): string {
  return Array.from({ length: 4 }, () => randomInt(1000, 10_000)).join('-');
}

/** Opens a Select and picks an option, searching for it if the list is long. */
export async function chooseOption(
  app: AppDriver,
  label: string,
  option: string
) {
  await app.page
    .getByLabel(new RegExp(`^${label}, `))
    .filter({ visible: true })
    .click();
  const dialog = app.page.getByRole('dialog');
  await dialog.waitFor();
  const search = dialog.getByLabel('Search', { exact: true });
  if (await search.isVisible()) {
    await search.fill(option);
  }
  await dialog.getByText(option, { exact: true }).click();
  await dialog.waitFor({ state: 'hidden' });
}

export async function submitPhoto(app: AppDriver) {
  await app.getButton('Take photo').click();
  await app.getButton('Use this photo').click();
}

/** Each step's heading, and the input that leads to the next step. */
const STEPS = {
  'About you': async (
    app,
    { fullName = "Ma. Niña Dela Cruz-O'Neil", citizenship = 'Filipino' }
  ) => {
    await app.getField('Full name').fill(fullName);
    await app.getButton(/^Birth date, /).click();
    await app.page.getByLabel('Birth date', { exact: true }).fill('1994-03-18');
    await app.getText(citizenship).click();
    await app.getButton('Continue').click();
  },
  'Where do you live?': async (app) => {
    await chooseOption(app, 'Province', 'Cebu');
    await chooseOption(app, 'City or municipality', 'Lapu-Lapu City');
    await app.getButton('Continue').click();
  },
  'Your income': async (app, { monthlyIncome = '30,000' }) => {
    await app.getField('Monthly income').fill(monthlyIncome);
    await app.getField('Employer').fill('Liwayway Foods');
    await app.getButton('Continue').click();
  },
  'Your ID': async (app, { idNumber = createIdNumber() }) => {
    await chooseOption(app, 'Type of ID', 'National ID (PhilSys)');
    await app.getField('ID number').fill(idNumber);
    await app.getButton('Continue').click();
  },
  'Photo of your ID': async (app) => {
    await app.getButton('Allow camera').click();
    await submitPhoto(app);
  },
  'Take a selfie': submitPhoto,
  'Confirm your area': (app) => app.getButton('Share my location').click(),
  'Where should we send cash?': async (app) => {
    await chooseOption(app, 'Bank or e-wallet', 'GCash');
    await app.getField('Mobile number of the e-wallet').fill('0917 555 0142');
    await app.getButton('Continue').click();
  },
  'Check your details': (app) =>
    app.getButton('Confirm and set my PIN').click(),
  'Choose a 6-digit PIN': async (app) => {
    await app.enterPin(ONBOARDING_PIN);
    await app.enterPin(ONBOARDING_PIN);
  },
} satisfies Record<string, StepAction>;

export type StepHeading = keyof typeof STEPS;

/** Fills the steps from the first, and stops when `lastHeading` is on screen. */
export async function advanceOnboarding(
  app: AppDriver,
  lastHeading: StepHeading | null,
  options: OnboardingOptions = {}
) {
  for (const [heading, completeStep] of Object.entries(STEPS)) {
    await app.getText(heading).waitFor();
    if (heading === lastHeading) {
      return;
    }
    await completeStep(app, options);
  }
}

/** Ends on the result screen. The defaults are approved for ₱45,000. */
export async function completeOnboarding(
  app: AppDriver,
  options?: OnboardingOptions
) {
  await advanceOnboarding(app, null, options);
  await app.getText('Your application').waitFor();
}
