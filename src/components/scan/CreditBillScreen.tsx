import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation';
import { Screen, SectionHeader, SkeletonHero } from '../common';
import { OfflineNotice } from '../data';
import { useLoanQuery } from '../loans';
import { BillAction } from './components/BillAction';
import { BillCard } from './components/BillCard';
import { PurchaseList } from './components/PurchaseList';

export function CreditBillScreen({
  navigation,
  route,
}: ScreenProps<'CreditBill'>) {
  const { loanId } = route.params;
  const { t } = useTranslation();
  const bill = useLoanQuery(loanId);
  return (
    <Screen
      title={t('scan.bill.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={bill.data && <BillAction bill={bill.data} />}
    >
      <PurchaseList
        loanId={loanId}
        headerQuery={bill}
        header={
          <>
            <OfflineNotice query={bill} />
            {bill.isLoading && <SkeletonHero />}
            {bill.data && <BillCard bill={bill.data} />}
            <SectionHeader
              title={t('scan.bill.purchases')}
              actionLabel={t('scan.bill.details')}
              onAction={() =>
                navigation.navigate('Loan', { loanId }, { pop: true })
              }
            />
          </>
        }
      />
    </Screen>
  );
}
