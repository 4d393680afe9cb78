import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import { useOpenTab, type ScreenProps } from '../../navigation';
import { Button, Screen, SkeletonResult } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { DisbursementStatus } from './components/DisbursementStatus';
import { useDisbursementQuery } from './hooks/useDisbursementQuery';

export function DisbursementScreen({
  navigation,
  route,
}: ScreenProps<'Disbursement'>) {
  const { t } = useTranslation();
  const { loanId } = route.params;
  const disbursement = useDisbursementQuery(loanId);
  const refresh = useRefresh(disbursement);
  const openTab = useOpenTab();

  const footers = {
    sending: (
      <Button
        variant="secondary"
        label={t('cash.sending.action')}
        onPress={() => openTab('Home')}
      />
    ),
    sent: (
      <Button
        label={t('quote.viewLoan')}
        onPress={() => navigation.popTo('Loan', { loanId })}
      />
    ),
    failed: (
      <>
        <Button
          label={t('cash.failed.retry')}
          onPress={() => navigation.replace('CashLoan')}
        />
        <Button
          variant="secondary"
          label={t('cash.failed.checkAccounts')}
          onPress={() => navigation.navigate('PayoutAccounts')}
        />
      </>
    ),
  };

  return (
    <Screen
      {...refresh}
      title={t('cash.title')}
      onBack={navigation.goBack}
      footer={disbursement.data && footers[disbursement.data.status]}
    >
      <OfflineNotice query={disbursement} />
      <QueryContent query={disbursement} skeleton={<SkeletonResult />}>
        {(data) => <DisbursementStatus loanId={loanId} disbursement={data} />}
      </QueryContent>
    </Screen>
  );
}
