import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AgentParamList } from '../components/agent/routes';
import type { AuthParamList } from '../components/auth/routes';
import type { CashParamList } from '../components/cash/routes';
import type { ChatTabParams } from '../components/chat/routes';
import type {
  CashierParamList,
  CheckoutParamList,
} from '../components/checkout/routes';
import type { FlexiParamList } from '../components/flexi/routes';
import type { InboxParamList } from '../components/inbox/routes';
import type { LoansParamList } from '../components/loans/routes';
import type { OnboardingParamList } from '../components/onboarding/routes';
import type { PaymentParamList } from '../components/payment/routes';
import type { ProfileParamList } from '../components/profile/routes';
import type { QuoteParamList } from '../components/quote/routes';
import type { RewardsParamList } from '../components/rewards/routes';
import type { ScanParamList } from '../components/scan/routes';
import type { ShopParamList } from '../components/shop/routes';
import type { WalletParamList } from '../components/wallet/routes';

export type TabParamList = {
  Home: undefined;
  Shop: undefined;
  Loans: undefined;
  Chat: ChatTabParams;
};

/** Every role's routes. Names are unique across roles. */
export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AgentParamList &
  AuthParamList &
  CashParamList &
  CashierParamList &
  CheckoutParamList &
  FlexiParamList &
  InboxParamList &
  LoansParamList &
  OnboardingParamList &
  PaymentParamList &
  ProfileParamList &
  QuoteParamList &
  RewardsParamList &
  ScanParamList &
  ShopParamList &
  WalletParamList;

/** The props of a stack screen, such as `ScreenProps<'Loan'>`. */
export type ScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootParamList>
  >;

export interface StackRoute<Props> {
  component: ComponentType<Props>;
  /** The deep link after `gaan://`, such as `loans/:loanId`. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

export type FeatureRoutes<ParamList> = {
  [Name in keyof ParamList & keyof RootParamList]: StackRoute<
    ScreenProps<Name>
  >;
};

export interface TabRoute<Name extends keyof TabParamList> {
  component: ComponentType<TabScreenProps<Name>>;
  path: string;
}

export interface DeferredTabRoute<
  Name extends keyof TabParamList,
> extends TabRoute<Name> {
  /** Mounted at launch and shown until `component` renders, so it has no queries or animation. */
  placeholder: ComponentType;
}

type AppParamList = RootParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- augmentation needs an interface
    interface RootParamList extends AppParamList {}
  }
}
