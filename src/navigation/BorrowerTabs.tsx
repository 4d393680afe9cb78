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
import { DeferredTab } from './DeferredTab';
import { getEntryRoute } from './getEntryRoute';
import { describeTab, tabNavigatorProps } from './tabOptions';
import type { TabParamList, TabScreenProps } from './types';

const MAX_BADGE_COUNT = 99;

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
    <Tab.Navigator
      {...tabNavigatorProps}
      screenLayout={({ route, options, children }) =>
        route.name === 'Home' ? (
          children
        ) : (
          <DeferredTab title={options.title}>{children}</DeferredTab>
        )
      }
    >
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
            options={describeTab(t('app.tabs.shop'), ShoppingBag)}
          />
          <Tab.Screen
            name="Loans"
            component={loansTab.component}
            options={describeTab(t('app.tabs.loans'), ReceiptText)}
          />
        </>
      )}
      <Tab.Screen
        name="Chat"
        component={chatTab.component}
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
