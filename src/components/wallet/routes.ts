import type { FeatureRoutes } from '../../navigation/types';
import { CashInScreen } from './CashInScreen';
import { WalletScreen } from './WalletScreen';
import { WithdrawalScreen } from './WithdrawalScreen';
import { WithdrawScreen } from './WithdrawScreen';

export type WalletParamList = {
  Wallet: undefined;
  CashIn: undefined;
  Withdraw: undefined;
  Withdrawal: { withdrawalId: string };
};

export const walletRoutes: FeatureRoutes<WalletParamList> = {
  Wallet: { component: WalletScreen, path: 'wallet' },
  CashIn: { component: CashInScreen, path: 'wallet/cash-in' },
  Withdraw: { component: WithdrawScreen, path: 'wallet/withdraw' },
  Withdrawal: {
    component: WithdrawalScreen,
    path: 'wallet/withdrawals/:withdrawalId',
  },
};
