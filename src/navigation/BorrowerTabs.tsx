import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatBadgeCount } from '../components/chat';
import { chatTab } from '../components/chat/routes';
import { homeTab } from '../components/home/routes';
import { loansTab } from '../components/loans/routes';
import { shopTab } from '../components/shop/routes';
import { useMe } from '../hooks/useSession';
import { createDeferredLayout } from './DeferredTab';
import { getEntryRoute } from './getEntryRoute';
import { describeTab, renderTabBar, TAB_SCREEN_OPTIONS } from './tabOptions';
import type { TabParamList, TabScreenProps } from './types';

const MAX_BADGE_COUNT = 99;

/** Every tab mounts at launch: Home in full, and the others as placeholders. */
const screenOptions = { ...TAB_SCREEN_OPTIONS, lazy: false };

const Tab = createBottomTabNavigator<TabParamList>();

/** Until approval, the Home tab leads back to the application. */
function ApplicationRedirect({ navigation }: TabScreenProps<'Home'>) {
  const entryRoute = getEntryRoute(useMe().kycStatus);
  useFocusEffect(
    useCallback(() => {
      if (entryRoute !== 'Tabs') {
        navigation.popTo(entryRoute);
      }
    }, [entryRoute, navigation])
  );
  return null;
}

export function BorrowerTabs() {
  const isApproved = useMe().kycStatus === 'approved';
  const chatBadgeCount = useChatBadgeCount();
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={screenOptions} tabBar={renderTabBar}>
      <Tab.Screen
        name="Home"
        component={isApproved ? homeTab.component : ApplicationRedirect}
        options={describeTab(t('app.tabs.home'), House)}
      />
      {isApproved && (
        <>
          <Tab.Screen
            name="Shop"
            component={shopTab.component}
            layout={createDeferredLayout(shopTab.placeholder)}
            options={describeTab(t('app.tabs.shop'), ShoppingBag)}
          />
          <Tab.Screen
            name="Loans"
            component={loansTab.component}
            layout={createDeferredLayout(loansTab.placeholder)}
            options={describeTab(t('app.tabs.loans'), ReceiptText)}
          />
        </>
      )}
      <Tab.Screen
        name="Chat"
        component={chatTab.component}
        layout={createDeferredLayout(chatTab.placeholder)}
        options={{
          ...describeTab(t('app.tabs.chat'), MessageCircle),
          ...(chatBadgeCount > 0 && {
            tabBarBadge: Math.min(chatBadgeCount, MAX_BADGE_COUNT),
            tabBarAccessibilityLabel: t('app.tabs.chatUnread', {
              unreadCount: chatBadgeCount,
            }),
          }),
        }}
      />
    </Tab.Navigator>
  );
}
