import type { FeatureRoutes } from '../../navigation/types';
import { AgentAuditScreen } from './AgentAuditScreen';
import { AgentBorrowerScreen } from './AgentBorrowerScreen';
import { AgentHomeScreen } from './AgentHomeScreen';
import { AgentReviewScreen } from './AgentReviewScreen';
import { AgentThreadScreen } from './AgentThreadScreen';

type BorrowerParams = { borrowerId: string };

export type AgentParamList = {
  AgentHome: undefined;
  AgentThread: BorrowerParams;
  AgentBorrower: BorrowerParams;
  AgentReview: BorrowerParams;
  AgentAudit: BorrowerParams;
};

/** The first route is the role's first screen. */
export const agentRoutes: FeatureRoutes<AgentParamList> = {
  AgentHome: { component: AgentHomeScreen },
  AgentThread: { component: AgentThreadScreen },
  AgentBorrower: { component: AgentBorrowerScreen },
  AgentReview: { component: AgentReviewScreen },
  AgentAudit: { component: AgentAuditScreen },
};
