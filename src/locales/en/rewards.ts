export const rewards = {
  title: 'Rewards',
  tier: 'Tier',
  tierNumber: 'Tier {{tier}}',
  howTiersWork: 'How tiers work',
  stepsLeft_one: '{{count}} more on-time payment to Tier\u00a0{{tier}}',
  stepsLeft_other: '{{count}} more on-time payments to Tier\u00a0{{tier}}',
  topTier: "You're at the top tier",
  rateDrop: 'Your cash rate drops from\u00a0{{rate}}\u00a0to\u00a0{{nextRate}}',
  lowestRate: 'You get our lowest cash rate, {{rate}}\u00a0a\u00a0month',
  streak: 'Streak',
  streakCount: '{{streak}} on time',
  cashback: 'Cashback',
  rates: 'Monthly cash rate by tier',
  you: 'You',
  newTier: {
    title: 'You reached Tier\u00a0{{tier}}!',
    message: 'Your next loans get a lower rate.',
  },
  savings: {
    title: 'Tier {{tier}} saves you {{amount}}',
    example: 'On a {{amount}} cash loan over {{termMonths}} months',
  },
  upcoming: {
    title: 'Coming to your streak',
    message:
      'You paid ahead. Each payment joins your streak a month before its due date.',
  },
};
