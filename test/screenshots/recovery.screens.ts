import { defineScreens } from './catalogue.ts';

defineScreens('recovery', {
  'render-error': async ({ app, server }) => {
    // Rewards throws while rendering a response that has no `tiers`.
    await app.page.route(`${server.apiUrl}/rewards`, (route) =>
      route.fulfill({
        headers: { 'access-control-allow-origin': '*' },
        json: {},
      })
    );
    const borrower = await server.createApprovedBorrower();
    await app.openSignedIn(borrower, { link: 'gaan://rewards' });
    await app.getText('This screen stopped working').waitFor();
  },
});
