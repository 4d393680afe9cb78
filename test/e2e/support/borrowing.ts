import type { AppDriver } from './AppDriver.ts';
import type { Borrower } from './ServerDriver.ts';

/** Searches Shop for the store, and opens it. */
export async function openStore(app: AppDriver, storeName: string) {
  await app.openTab('Shop');
  await app.page.getByLabel('Search stores').fill(storeName);
  await app.getButton(new RegExp(`^${storeName}`)).click();
  await app.getField('Price').waitFor();
}

export async function openPurchaseQuote(
  app: AppDriver,
  storeName = 'Tahanan Appliances',
  price = '11,690'
) {
  await openStore(app, storeName);
  await app.getField(/What are you buying/).fill('Refrigerator');
  await app.getField('Price').fill(price);
  await app.getButton('See my plan').click();
  await app.getText('Full schedule').waitFor();
}

export async function openCashQuote(app: AppDriver, amount: string) {
  await app.openLink('gaan://cash');
  await app.getField('How much do you need?').fill(amount);
  await app.getButton('See my plan').click();
  await app.getText('Full schedule').waitFor();
}

export async function openAcceptanceSheet(app: AppDriver) {
  await app.page.getByRole('checkbox').click();
  await app.getButton(/^Accept/).click();
  await app.getText('Enter your PIN').waitFor();
}

export async function acceptShownQuote(
  app: AppDriver,
  { pin }: Pick<Borrower, 'pin'>
) {
  await openAcceptanceSheet(app);
  await app.enterPin(pin);
}
