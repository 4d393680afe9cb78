import type { FeatureRoutes } from '../../navigation/types';
import { CreditBillScreen } from './CreditBillScreen';
import { CreditLineScreen } from './CreditLineScreen';
import { CreditPurchaseScreen } from './CreditPurchaseScreen';
import { ScanPayScreen } from './ScanPayScreen';
import { ScanScreen } from './ScanScreen';
import type { Schemas } from '../../types';

export type ScanParamList = {
  Scan: undefined;
  ScanPay: { payload: string; scan: Schemas['DecodedScan'] };
  CreditLine: undefined;
  CreditBill: { loanId: string };
  /** `isNew` celebrates the purchase once it posts. */
  CreditPurchase: { purchaseId: string; isNew?: boolean };
};

export const scanRoutes: FeatureRoutes<ScanParamList> = {
  Scan: { component: ScanScreen, path: 'scan' },
  ScanPay: { component: ScanPayScreen },
  CreditLine: { component: CreditLineScreen, path: 'credit-line' },
  CreditBill: { component: CreditBillScreen },
  CreditPurchase: {
    component: CreditPurchaseScreen,
    path: 'purchases/:purchaseId',
  },
};
