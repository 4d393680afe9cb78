import type { FeatureRoutes } from '../../navigation/types';
import { AgentHomeScreen } from './AgentHomeScreen';

export type AgentParamList = {
  AgentHome: undefined;
};

/** The first route is the role's first screen. */
export const agentRoutes: FeatureRoutes<AgentParamList> = {
  AgentHome: { component: AgentHomeScreen },
};
