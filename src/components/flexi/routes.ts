import type { FeatureRoutes } from '../../navigation/types';
import { FlexiScreen } from './FlexiScreen';

export type FlexiParamList = {
  Flexi: { loanId: string };
};

export const flexiRoutes: FeatureRoutes<FlexiParamList> = {
  Flexi: { component: FlexiScreen, path: 'loans/:loanId/flexi' },
};
