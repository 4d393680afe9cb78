import type { rewards as english } from '../en/rewards';

export const rewards: typeof english = {
  title: 'Rewards',
  tier: 'Tier',
  tierNumber: 'Tier {{tier}}',
  howTiersWork: 'Ano ang tier?',
  stepsLeft_one: '{{count}} on-time na hulog pa, Tier\u00a0{{tier}}\u00a0na',
  stepsLeft_other: '{{count}} on-time na hulog pa, Tier\u00a0{{tier}}\u00a0na',
  topTier: 'Nasa top tier ka na',
  rateDrop: 'Ang {{rate}} na interes sa cash, magiging\u00a0{{nextRate}}',
  lowestRate:
    'Pinakamababa na ang interes mo sa cash: {{rate}}\u00a0kada\u00a0buwan',
  streak: 'Streak',
  streakCount: '{{streak}} on time',
  cashback: 'Cashback',
  rates: 'Interes sa cash kada buwan',
  you: 'Ikaw',
  newTier: {
    title: 'Tier {{tier}} ka na!',
    message: 'Mas mura na ang susunod mong loan.',
  },
  savings: {
    title: 'Tipid ka ng {{amount}} sa Tier\u00a0{{tier}}',
    example: 'Sa {{amount}} na cash loan na {{termMonths}}\u00a0buwan',
  },
  upcoming: {
    title: 'Dagdag sa streak mo',
    message:
      'Nag-advance ka ng hulog. Bibilangin ang bawat isa, isang buwan bago ang due date nito.',
  },
};
