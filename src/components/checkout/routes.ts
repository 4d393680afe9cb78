import type { NavigatorScreenParams } from '@react-navigation/native';
import type { FeatureRoutes } from '../../navigation/types';
import { CashierTabs, type CashierTabParamList } from './CashierTabs';
import { SaleScreen } from './SaleScreen';
import { StoreRequestScreen } from './StoreRequestScreen';
import { StoreScanScreen } from './StoreScanScreen';

export type CheckoutParamList = {
  StoreScan: undefined;
  StoreRequest: { code: string };
};

export const checkoutRoutes: FeatureRoutes<CheckoutParamList> = {
  StoreScan: { component: StoreScanScreen },
  StoreRequest: { component: StoreRequestScreen, path: 'store-request/:code' },
};

export type CashierParamList = {
  CashierTabs: NavigatorScreenParams<CashierTabParamList> | undefined;
  /** `isRepeatRedemption` warns that the purchase code was used before. */
  Sale: { saleId: string; isRepeatRedemption?: boolean };
};

/** The first route is the role's first screen. */
export const cashierRoutes: FeatureRoutes<CashierParamList> = {
  CashierTabs: { component: CashierTabs },
  Sale: { component: SaleScreen },
};
