import type { FeatureRoutes } from '../../navigation/types';
import { DisclosureScreen } from './DisclosureScreen';
import { PurchaseCodeScreen } from './PurchaseCodeScreen';
import { QuoteScreen } from './QuoteScreen';

export type QuoteParamList = {
  Quote: {
    product: 'installment' | 'cash';
    principal: string;
    termMonths?: number;
    dealId?: string;
    itemName?: string;
    /** A cashier's request, which fixes the store, item and price. */
    storeRequestCode?: string;
    payoutAccountId?: string;
  };
  PurchaseCode: { loanId: string };
  Disclosure: { loanId: string };
};

export const quoteRoutes: FeatureRoutes<QuoteParamList> = {
  Quote: { component: QuoteScreen },
  PurchaseCode: {
    component: PurchaseCodeScreen,
    path: 'loans/:loanId/purchase-code',
  },
  Disclosure: { component: DisclosureScreen, path: 'loans/:loanId/disclosure' },
};
