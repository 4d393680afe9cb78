import type { FeatureRoutes, TabRoute } from '../../navigation/types';
import { ShopScreen } from './ShopScreen';
import { StoreScreen } from './StoreScreen';

export const shopTab: TabRoute<'Shop'> = {
  component: ShopScreen,
  path: 'shop',
};

export type ShopParamList = {
  Store: { storeId: string; dealId?: string };
};

export const shopRoutes: FeatureRoutes<ShopParamList> = {
  Store: { component: StoreScreen, path: 'stores/:storeId' },
};
