import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { Screen, Skeleton, SkeletonBlock, SkeletonList } from '../common';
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
      <QueryContent query={wallet} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <>
      <Skeleton>
        <SkeletonBlock width="25%" />
        <SkeletonBlock height={54} radius={12} />
        <SkeletonBlock width="55%" height={10} />
        <SkeletonBlock width={112} height={44} radius={12} />
      </Skeleton>
      <SkeletonList rowCount={2} />
    </>
  );
}
