import {
  CommonActions,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useMe } from '../hooks/useSession';
import type { TabParamList } from './types';

/** Shows a tab from any screen, closing the screens above the tabs. */
export function useOpenTab() {
  const root = useContext(NavigationContainerRefContext);
  const isApproved = useMe().kycStatus === 'approved';
  return useCallback(
    <Name extends keyof TabParamList>(
      screen: Name,
      params?: TabParamList[Name]
    ) => {
      const tabs = { name: 'Tabs', params: { screen, params } };
      // Approval ends the application, so Back must not return to it.
      const shouldReset =
        isApproved && root?.getRootState()?.routes[0]?.name !== 'Tabs';
      root?.dispatch(
        shouldReset
          ? CommonActions.reset({ routes: [tabs] })
          : CommonActions.navigate(tabs.name, tabs.params, { pop: true })
      );
    },
    [isApproved, root]
  );
}
