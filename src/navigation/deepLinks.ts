import {
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
} from '@react-navigation/native';
import { chatTab } from '../components/chat/routes';
import { homeTab } from '../components/home/routes';
import { loansTab } from '../components/loans/routes';
import { shopTab } from '../components/shop/routes';
import { approvedRoutes } from './borrowerRoutes';
import type { RootParamList } from './types';

const SCHEME = 'gaan://';

const routes: Record<string, { component: unknown; path?: string }> =
  approvedRoutes;

const linkConfig = {
  screens: {
    ...Object.fromEntries(
      Object.entries(routes).flatMap(([name, { path }]) =>
        path === undefined ? [] : [[name, path]]
      )
    ),
    Tabs: {
      screens: {
        Home: homeTab.path,
        Shop: shopTab.path,
        Loans: loansTab.path,
        Chat: chatTab.path,
      },
    },
  },
};

/** Returns the action that opens `url`, or null if no route matches it. */
export function parseDeepLink(url: string): NavigationAction | null {
  if (!url.startsWith(SCHEME)) {
    return null;
  }
  // Any app can send a link, and a query string would set arbitrary params.
  const [path = ''] = url.slice(SCHEME.length).split(/[?#]/);
  try {
    const state = getStateFromPath<RootParamList>(path, linkConfig);
    return (state && getActionFromState(state, linkConfig)) ?? null;
  } catch {
    // Malformed percent-encoding.
    return null;
  }
}
