import type { TabRoute } from '../../navigation/types';
import { HomeScreen } from './HomeScreen';

export const homeTab: TabRoute<'Home'> = {
  component: HomeScreen,
  path: 'home',
};
