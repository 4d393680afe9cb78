import type { ErrorCode } from '../../../services/api';
import { agentErrors } from './agent';
import { authErrors } from './auth';
import { cashErrors } from './cash';
import { chatErrors } from './chat';
import { checkoutErrors } from './checkout';
import { commonErrors } from './common';
import { flexiErrors } from './flexi';
import { homeErrors } from './home';
import { inboxErrors } from './inbox';
import { loansErrors } from './loans';
import { onboardingErrors } from './onboarding';
import { paymentErrors } from './payment';
import { profileErrors } from './profile';
import { quoteErrors } from './quote';
import { rewardsErrors } from './rewards';
import { scanErrors } from './scan';
import { shopErrors } from './shop';
import { walletErrors } from './wallet';

export const errors = {
  ...agentErrors,
  ...authErrors,
  ...cashErrors,
  ...chatErrors,
  ...checkoutErrors,
  ...commonErrors,
  ...flexiErrors,
  ...homeErrors,
  ...inboxErrors,
  ...loansErrors,
  ...onboardingErrors,
  ...paymentErrors,
  ...profileErrors,
  ...quoteErrors,
  ...rewardsErrors,
  ...scanErrors,
  ...shopErrors,
  ...walletErrors,
} satisfies Record<ErrorCode, string>;
