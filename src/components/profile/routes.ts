import type { FeatureRoutes } from '../../navigation/types';
import { AddPayoutAccountScreen } from './AddPayoutAccountScreen';
import { ChangePinScreen } from './ChangePinScreen';
import { DataDeletionScreen } from './DataDeletionScreen';
import { LegalScreen } from './LegalScreen';
import { LenderScreen } from './LenderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PayoutAccountsScreen } from './PayoutAccountsScreen';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';
import { ProfileScreen } from './ProfileScreen';
import { ResetPinScreen } from './ResetPinScreen';

export type ProfileParamList = {
  Profile: undefined;
  PersonalDetails: undefined;
  PayoutAccounts: undefined;
  AddPayoutAccount: undefined;
  NotificationSettings: undefined;
  ChangePin: undefined;
  ResetPin: undefined;
  DataDeletion: undefined;
  Lender: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export const profileRoutes: FeatureRoutes<ProfileParamList> = {
  Profile: { component: ProfileScreen, path: 'profile' },
  PersonalDetails: { component: PersonalDetailsScreen },
  PayoutAccounts: { component: PayoutAccountsScreen },
  AddPayoutAccount: { component: AddPayoutAccountScreen },
  NotificationSettings: { component: NotificationSettingsScreen },
  ChangePin: { component: ChangePinScreen },
  ResetPin: { component: ResetPinScreen },
  DataDeletion: { component: DataDeletionScreen },
  Lender: { component: LenderScreen },
  Legal: { component: LegalScreen },
};
