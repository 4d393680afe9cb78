import type { FeatureRoutes } from '../../navigation/types';
import { PayScreen } from './PayScreen';
import { PaymentScreen } from './PaymentScreen';

export type PaymentParamList = {
  Pay: { loanId: string; isPayoff?: boolean };
  /** `isNew` marks a payment that was just made, whose success is celebrated. */
  Payment: { paymentId: string; isNew?: boolean };
};

export const paymentRoutes: FeatureRoutes<PaymentParamList> = {
  Pay: { component: PayScreen, path: 'loans/:loanId/pay' },
  Payment: { component: PaymentScreen, path: 'payments/:paymentId' },
};
