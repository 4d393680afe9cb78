import type { rewards as english } from '../en/rewards';

export const rewards: typeof english = {
  title: 'Rewards',
  tier: 'Tier',
  tierNumber: 'Tier {{tier}}',
  howTiersWork: 'Paano gumagana ang tier',
  stepsLeft_one: '{{count}} pang on-time na bayad, Tier {{tier}} ka na',
  stepsLeft_other: '{{count}} pang on-time na bayad, Tier {{tier}} ka na',
  topTier: 'Nasa pinakamataas na tier ka na',
  rateDrop: 'Mula {{rate}}, magiging {{nextRate}} na lang ang cash rate mo',
  lowestRate: 'Sa iyo ang pinakamababang cash rate, {{rate}} kada buwan',
  streak: 'Streak',
  cashback: 'Cashback',
  rates: 'Buwanang cash rate bawat tier',
  you: 'Ikaw',
  newTier: {
    title: 'Tier {{tier}} ka na!',
    message: 'Mas mababa na ang rate ng susunod mong loan.',
  },
  savings: {
    title: 'Tipid ka ng {{amount}} sa Tier\u00a0{{tier}}',
    example: 'Sa {{amount}} na cash loan na {{termMonths}} buwan',
  },
  upcoming: {
    title: 'Mga paparating na dagdag',
    message:
      'Nag-advance ka. Madadagdag sa streak ang bawat bayad isang buwan bago ang due date nito.',
  },
};
