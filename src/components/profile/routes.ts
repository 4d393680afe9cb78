import type { FeatureRoutes } from '../../navigation/types';
import { LegalScreen } from './LegalScreen';
import { PayoutAccountsScreen } from './PayoutAccountsScreen';
import { ProfileScreen } from './ProfileScreen';
import { ResetPinScreen } from './ResetPinScreen';

export type ProfileParamList = {
  Profile: undefined;
  ResetPin: undefined;
  PayoutAccounts: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export const profileRoutes: FeatureRoutes<ProfileParamList> = {
  Profile: { component: ProfileScreen, path: 'profile' },
  ResetPin: { component: ResetPinScreen },
  PayoutAccounts: { component: PayoutAccountsScreen },
  Legal: { component: LegalScreen },
};
