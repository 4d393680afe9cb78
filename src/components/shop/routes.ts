import type { FeatureRoutes, DeferredTabRoute } from '../../navigation/types';
import { ShopPlaceholder } from './components/ShopPlaceholder';
import { ShopScreen } from './ShopScreen';
import { StoreScreen } from './StoreScreen';

export const shopTab: DeferredTabRoute<'Shop'> = {
  component: ShopScreen,
  placeholder: ShopPlaceholder,
  path: 'shop',
};

export type ShopParamList = {
  Store: { storeId: string; dealId?: string };
};

export const shopRoutes: FeatureRoutes<ShopParamList> = {
  Store: { component: StoreScreen, path: 'stores/:storeId' },
};
