import type { FeatureRoutes } from '../../navigation/types';
import { PayScreen } from './PayScreen';
import { PaymentScreen } from './PaymentScreen';

export type PaymentParamList = {
  Pay: { loanId: string; isPayoff?: boolean };
  Payment: { paymentId: string };
};

export const paymentRoutes: FeatureRoutes<PaymentParamList> = {
  Pay: { component: PayScreen, path: 'loans/:loanId/pay' },
  Payment: { component: PaymentScreen, path: 'payments/:paymentId' },
};
