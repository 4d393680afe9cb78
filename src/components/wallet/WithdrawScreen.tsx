import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { Screen, SkeletonCard } from '../common';
import { QueryContent } from '../data';
import { WithdrawForm } from './components/WithdrawForm';
import { useWalletQuery } from './hooks/useWalletQueries';

export function WithdrawScreen({ navigation }: ScreenProps<'Withdraw'>) {
  const { t } = useTranslation();
  const wallet = useWalletQuery();
  const refresh = useRefresh(wallet);
  const screenProps = {
    title: t('wallet.withdraw.title'),
    onBack: navigation.goBack,
    ...refresh,
  };

  return wallet.data ? (
    <WithdrawForm
      wallet={wallet.data}
      screenProps={screenProps}
      onStarted={(withdrawalId) =>
        navigation.replace('Withdrawal', { withdrawalId })
      }
    />
  ) : (
    <Screen {...screenProps}>
      <QueryContent query={wallet} skeleton={<SkeletonCard />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
