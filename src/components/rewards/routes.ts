import type { FeatureRoutes } from '../../navigation/types';
import { RewardsScreen } from './RewardsScreen';

export type RewardsParamList = {
  Rewards: undefined;
};

export const rewardsRoutes: FeatureRoutes<RewardsParamList> = {
  Rewards: { component: RewardsScreen, path: 'rewards' },
};
