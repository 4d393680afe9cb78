import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import {
  describeTab,
  renderTabBar,
  TAB_SCREEN_OPTIONS,
} from '../../navigation';
import { CashierAccountScreen } from './CashierAccountScreen';
import { NewSaleScreen } from './NewSaleScreen';
import { RedeemScreen } from './RedeemScreen';
import { SalesScreen } from './SalesScreen';

export type CashierTabParamList = {
  NewSale: undefined;
  Redeem: undefined;
  Sales: undefined;
  CashierAccount: undefined;
};

const Tabs = createBottomTabNavigator<CashierTabParamList>();

export function CashierTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={TAB_SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen
        name="NewSale"
        component={NewSaleScreen}
        options={describeTab(t('checkout.tabs.newSale'), QrCode)}
      />
      <Tabs.Screen
        name="Redeem"
        component={RedeemScreen}
        options={describeTab(t('checkout.tabs.redeem'), ScanLine)}
      />
      <Tabs.Screen
        name="Sales"
        component={SalesScreen}
        options={describeTab(t('checkout.tabs.sales'), ReceiptText)}
      />
      <Tabs.Screen
        name="CashierAccount"
        component={CashierAccountScreen}
        options={describeTab(t('checkout.tabs.account'), UserRound)}
      />
    </Tabs.Navigator>
  );
}
