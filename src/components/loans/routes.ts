import type { FeatureRoutes, DeferredTabRoute } from '../../navigation/types';
import { CertificateScreen } from './CertificateScreen';
import { LoansPlaceholder } from './components/LoansPlaceholder';
import { LoanScreen } from './LoanScreen';
import { LoansScreen } from './LoansScreen';

export const loansTab: DeferredTabRoute<'Loans'> = {
  component: LoansScreen,
  placeholder: LoansPlaceholder,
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
