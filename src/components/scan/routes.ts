import type { FeatureRoutes } from '../../navigation/types';
import { CreditLineScreen } from './CreditLineScreen';
import { CreditPurchaseScreen } from './CreditPurchaseScreen';
import { ScanScreen } from './ScanScreen';

export type ScanParamList = {
  Scan: undefined;
  CreditLine: undefined;
  CreditPurchase: { purchaseId: string };
};

export const scanRoutes: FeatureRoutes<ScanParamList> = {
  Scan: { component: ScanScreen, path: 'scan' },
  CreditLine: { component: CreditLineScreen, path: 'credit-line' },
  CreditPurchase: {
    component: CreditPurchaseScreen,
    path: 'purchases/:purchaseId',
  },
};
