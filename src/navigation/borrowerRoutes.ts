import { cashRoutes } from '../components/cash/routes';
import { checkoutRoutes } from '../components/checkout/routes';
import { flexiRoutes } from '../components/flexi/routes';
import { inboxRoutes } from '../components/inbox/routes';
import { loansRoutes } from '../components/loans/routes';
import { onboardingRoutes } from '../components/onboarding/routes';
import { paymentRoutes } from '../components/payment/routes';
import { profileRoutes } from '../components/profile/routes';
import { quoteRoutes } from '../components/quote/routes';
import { rewardsRoutes } from '../components/rewards/routes';
import { scanRoutes } from '../components/scan/routes';
import { shopRoutes } from '../components/shop/routes';
import { walletRoutes } from '../components/wallet/routes';
import { BorrowerTabs } from './BorrowerTabs';

/** Open to a borrower whose application is not approved. */
export const applicantRoutes = {
  Tabs: { component: BorrowerTabs },
  ...onboardingRoutes,
  ...profileRoutes,
  ...inboxRoutes,
};

export const approvedRoutes = {
  ...applicantRoutes,
  ...shopRoutes,
  ...quoteRoutes,
  ...cashRoutes,
  ...paymentRoutes,
  ...walletRoutes,
  ...loansRoutes,
  ...flexiRoutes,
  ...rewardsRoutes,
  ...scanRoutes,
  ...checkoutRoutes,
};
