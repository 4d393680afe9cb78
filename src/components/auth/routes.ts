import type { FeatureRoutes } from '../../navigation/types';
import { CodeScreen } from './CodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthParamList = {
  Welcome: undefined;
  Code: { phone: string; resendAt: number };
};

export const authRoutes: FeatureRoutes<AuthParamList> = {
  Welcome: { component: WelcomeScreen },
  Code: { component: CodeScreen },
};
