import { useTranslation } from 'react-i18next';
import { useErrorMessage, useIsOnline, useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { ErrorState, Screen, SkeletonHero, SkeletonList } from '../common';
import { OfflineNotice } from '../data';
import { useLoanQuery } from '../loans';
import { useWalletQuery } from '../wallet';
import { PayContent } from './components/PayContent';
import { usePaymentMethodsQuery } from './hooks/usePaymentQueries';

export function PayScreen({ navigation, route }: ScreenProps<'Pay'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const loan = useLoanQuery(route.params.loanId);
  const methods = usePaymentMethodsQuery();
  const wallet = useWalletQuery();
  const refresh = useRefresh(loan, methods, wallet);
  const screenProps = {
    title: t('payment.pay.title'),
    onBack: navigation.goBack,
    ...refresh,
  };

  if (loan.data && methods.data && wallet.data) {
    return (
      <PayContent
        data={{
          loan: loan.data,
          methods: methods.data,
          walletBalance: wallet.data.balance,
        }}
        initialMode={route.params.isPayoff ? 'payoff' : 'due'}
        offlineNotice={<OfflineNotice query={loan} />}
        screenProps={screenProps}
      />
    );
  }

  const error = loan.error ?? methods.error ?? wallet.error;
  return (
    <Screen {...screenProps}>
      {error ? (
        <ErrorState
          message={getErrorMessage(error)}
          isOffline={!isOnline}
          isRetrying={refresh.isRefreshing}
          onRetry={refresh.onRefresh}
        />
      ) : (
        <>
          <SkeletonHero />
          <SkeletonList />
        </>
      )}
    </Screen>
  );
}
