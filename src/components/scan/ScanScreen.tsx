import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks';
import { useOpenTab, type ScreenProps } from '../../navigation';
import { formatPeso } from '../../utils';
import { EmptyState, ListRow, Screen } from '../common';
import { useAccountQuery } from '../home';
import { useBorrowingBlockReason } from '../quote';
import { ScannerView } from './components/ScannerView';
import { ScanProblemSheet } from './components/ScanProblemSheet';
import { StaticBody } from './components/StaticBody';
import { useDecodeScanMutation } from './hooks/useScanQueries';

const STORE_REQUEST_LINK = /^gaan:\/\/store-request\/(\w+)$/;

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isOnline = useIsOnline();
  const account = useAccountQuery().data;
  const blockReason = useBorrowingBlockReason(account?.borrowingBlock);
  const decodeScan = useDecodeScanMutation();
  const [isProblemVisible, setIsProblemVisible] = useState(false);

  const handleScan = (payload: string) => {
    // People use this scanner for a Gaan cashier's QR too.
    const code = STORE_REQUEST_LINK.exec(payload)?.[1];
    if (code !== undefined) {
      navigation.navigate('StoreRequest', { code });
      return;
    }
    decodeScan.mutate(payload, {
      onSuccess: (scan) => navigation.navigate('ScanPay', { payload, scan }),
      onError: () => setIsProblemVisible(true),
    });
  };

  return (
    <Screen
      title={t('scan.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <ListRow
          icon={ReceiptText}
          title={t('scan.creditLine.title')}
          subtitle={
            account &&
            t('scan.available', { amount: formatPeso(account.availableCredit) })
          }
          onPress={() => navigation.navigate('CreditLine')}
        />
      }
    >
      {/* ScannerView has the offline state. */}
      {blockReason === null || !isOnline ? (
        <ScannerView
          hint={t('scan.hint')}
          isBusy={decodeScan.isPending}
          isPaused={isProblemVisible}
          onScan={handleScan}
        />
      ) : (
        <StaticBody>
          <EmptyState
            illustration="lock"
            title={t('scan.blocked')}
            message={blockReason}
            actionLabel={t('scan.seeLoans')}
            onAction={() => openTab('Loans')}
          />
        </StaticBody>
      )}
      <ScanProblemSheet
        error={decodeScan.error}
        isVisible={isProblemVisible}
        onClose={() => setIsProblemVisible(false)}
      />
    </Screen>
  );
}
