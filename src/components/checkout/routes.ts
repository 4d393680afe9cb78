import type { FeatureRoutes } from '../../navigation/types';
import { CheckoutScreen } from './CheckoutScreen';
import { StoreRequestScreen } from './StoreRequestScreen';
import { StoreScanScreen } from './StoreScanScreen';

export type CheckoutParamList = {
  StoreScan: undefined;
  StoreRequest: { code: string };
};

export const checkoutRoutes: FeatureRoutes<CheckoutParamList> = {
  StoreScan: { component: StoreScanScreen },
  StoreRequest: { component: StoreRequestScreen, path: 'store-requests/:code' },
};

export type CashierParamList = {
  Checkout: undefined;
};

/** The first route is the role's first screen. */
export const cashierRoutes: FeatureRoutes<CashierParamList> = {
  Checkout: { component: CheckoutScreen },
};
