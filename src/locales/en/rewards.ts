export const rewards = {
  title: 'Rewards',
  tier: 'Tier',
  tierNumber: 'Tier {{tier}}',
  howTiersWork: 'How tiers work',
  stepsLeft_one: '{{count}} more on-time payment to Tier {{tier}}',
  stepsLeft_other: '{{count}} more on-time payments to Tier {{tier}}',
  topTier: "You're at the top tier",
  rateDrop: 'Your cash rate drops from {{rate}} to {{nextRate}}',
  lowestRate: 'You get our lowest cash rate, {{rate}} a month',
  streak: 'Streak',
  cashback: 'Cashback',
  rates: 'Monthly cash rate by tier',
  you: 'You',
  newTier: {
    title: 'You reached Tier {{tier}}!',
    message: 'Your next loans get a lower rate.',
  },
  savings: {
    title: 'Tier {{tier}} saves you {{amount}}',
    example: 'On a {{amount}} cash loan over {{termMonths}} months',
  },
  upcoming: {
    title: 'Steps to come',
    message:
      'You paid ahead. Each payment joins your streak a month before its due date.',
  },
};
