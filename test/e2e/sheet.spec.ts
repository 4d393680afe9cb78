import type { Locator } from '@playwright/test';
import {
  expect,
  test,
  type AppDriver,
  type ServerDriver,
} from './support/index.ts';
import { createZeroInterestLoan } from './support/loans.ts';

/** Opens a sheet and returns its title, which is part of the drag area. */
async function openSheet(app: AppDriver, server: ServerDriver) {
  const borrower = await server.createApprovedBorrower();
  const loanId = await createZeroInterestLoan(server, borrower);
  await app.openSignedIn(borrower, { link: `gaan://loans/${loanId}/pay` });
  await app.getButton(/^E-wallet/).click();
  return app.page.getByRole('heading', { name: 'E-wallet' });
}

async function getTop(element: Locator): Promise<number> {
  return element.evaluate((node) =>
    Math.round(node.getBoundingClientRect().top)
  );
}

/** Leaves the pointer pressed. Returns the element's top before the drag. */
async function dragDown(element: Locator, distance: number): Promise<number> {
  const { mouse } = element.page();
  // Hovering waits until the element has stopped moving.
  await element.hover({ position: { x: 100, y: 0 } });
  const top = await getTop(element);
  await mouse.down();
  await mouse.move(150, top + distance, { steps: 10 });
  return top;
}

// Without the slide-in animation, a sheet's position depends only on the drag.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a long drag closes a sheet', async ({ app, server, page }) => {
  const title = await openSheet(app, server);

  await dragDown(title, 200);
  await page.mouse.up();

  await expect(title).toBeHidden();
});

test('a sheet follows a short drag and returns on release', async ({
  app,
  server,
  page,
}) => {
  const title = await openSheet(app, server);

  const initialTop = await dragDown(title, 60);
  await expect.poll(() => getTop(title)).toBeGreaterThan(initialTop);
  await page.mouse.up();

  await expect.poll(() => getTop(title)).toBe(initialTop);
});
