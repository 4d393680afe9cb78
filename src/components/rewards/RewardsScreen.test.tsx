import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createRewards } from '../../../test/server/fixtures/loans';
import type { Schemas } from '../../types';
import { RewardsScreen } from './RewardsScreen';

function renderRewards(overrides: Partial<Schemas['Rewards']>) {
  const server = createTestServer().on('get', '/rewards', () =>
    createRewards(overrides)
  );
  return renderScreen(RewardsScreen, { server });
}

test('says what the next tier takes and saves', async () => {
  await renderScreen(RewardsScreen);
  expect(
    await screen.findByText('2 more on-time payments to Tier 2')
  ).toBeVisible();
  expect(
    screen.getByText('Your cash rate drops from 6.9% to 6.21%')
  ).toBeVisible();
  expect(screen.getByText('Tier 2 saves you ₱828')).toBeVisible();
});

test('lists the steps to come', async () => {
  await renderRewards({
    upcomingSteps: [{ date: '2027-04-15', stepCount: 2 }],
  });
  expect(await screen.findByText('Apr 15, 2027')).toBeVisible();
  expect(screen.getByText('+2')).toBeVisible();
});

test('celebrates a new tier only once', async () => {
  const { server, services, unmount } = await renderRewards({
    tier: 5,
    nextTier: null,
  });
  expect(await screen.findByText('You reached Tier 5!')).toBeVisible();
  await unmount();

  await renderScreen(RewardsScreen, { server, services });
  expect(await screen.findByText("You're at the top tier")).toBeVisible();
  expect(screen.queryByText('You reached Tier 5!')).toBeNull();
});
