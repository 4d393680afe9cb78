import type { FeatureRoutes, TabRoute } from '../../navigation/types';
import { CertificateScreen } from './CertificateScreen';
import { LoanScreen } from './LoanScreen';
import { LoansScreen } from './LoansScreen';

export const loansTab: TabRoute<'Loans'> = {
  component: LoansScreen,
  path: 'loans',
};

export type LoansParamList = {
  Loan: { loanId: string };
  Certificate: { loanId: string };
};

export const loansRoutes: FeatureRoutes<LoansParamList> = {
  Loan: { component: LoanScreen, path: 'loans/:loanId' },
  Certificate: {
    component: CertificateScreen,
    path: 'loans/:loanId/certificate',
  },
};
