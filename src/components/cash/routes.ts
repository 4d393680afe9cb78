import type { FeatureRoutes } from '../../navigation/types';
import { CashLoanScreen } from './CashLoanScreen';
import { DisbursementScreen } from './DisbursementScreen';

export type CashParamList = {
  CashLoan: undefined;
  Disbursement: { loanId: string };
};

export const cashRoutes: FeatureRoutes<CashParamList> = {
  CashLoan: { component: CashLoanScreen, path: 'cash' },
  Disbursement: {
    component: DisbursementScreen,
    path: 'loans/:loanId/disbursement',
  },
};
