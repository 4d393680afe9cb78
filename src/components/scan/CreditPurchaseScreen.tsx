import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import { useOpenTab, type ScreenProps } from '../../navigation';
import { Button, Row, Screen, SkeletonResult } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { PurchaseReceipt } from './components/PurchaseReceipt';
import { useCreditPurchaseQuery } from './hooks/useCreditLineQueries';
import { getPurchaseState } from './utils/getPurchaseState';

export function CreditPurchaseScreen({
  navigation,
  route,
}: ScreenProps<'CreditPurchase'>) {
  const { purchaseId, isNew = false } = route.params;
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const purchase = useCreditPurchaseQuery(purchaseId);
  const refresh = useRefresh(purchase);
  const hasFailed =
    purchase.data !== undefined && getPurchaseState(purchase.data) === 'failed';

  const secondaryAction = isNew
    ? {
        label: t(hasFailed ? 'scan.scanAgain' : 'scan.receipt.seeBill'),
        onPress: () => navigation.replace(hasFailed ? 'Scan' : 'CreditLine'),
      }
    : { label: t('scan.receipt.getHelp'), onPress: () => openTab('Chat') };

  return (
    <Screen
      title={t('scan.receipt.title')}
      onBack={navigation.goBack}
      {...refresh}
      footer={
        <Row>
          <Button {...secondaryAction} variant="secondary" flex={1} />
          <Button
            label={t('common.done')}
            flex={1}
            onPress={navigation.goBack}
          />
        </Row>
      }
    >
      <OfflineNotice query={purchase} />
      <QueryContent query={purchase} skeleton={<SkeletonResult />}>
        {(data) => <PurchaseReceipt purchase={data} isNew={isNew} />}
      </QueryContent>
    </Screen>
  );
}
