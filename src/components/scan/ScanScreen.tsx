import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { formatPeso } from '../../utils';
import { EmptyState, ListRow, Screen } from '../common';
import { useAccountQuery, useBorrowingBlock } from '../home';
import { ScannerView } from './components/ScannerView';
import { ScanProblemSheet } from './components/ScanProblemSheet';
import { StaticBody } from './components/StaticBody';
import { useDecodeScanMutation } from './hooks/useScanQueries';

const STORE_REQUEST_LINK = /^gaan:\/\/store-request\/(\w+)$/;

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const borrowingBlock = useBorrowingBlock();
  const account = useAccountQuery().data;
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
      {isOnline && borrowingBlock === null ? (
        <ScannerView
          hint={t('scan.hint')}
          isBusy={decodeScan.isPending}
          isPaused={isProblemVisible}
          onScan={handleScan}
        />
      ) : (
        <StaticBody>
          <EmptyState
            illustration={borrowingBlock ? 'lock' : 'offline'}
            title={t(borrowingBlock ? 'scan.blocked' : 'common.offline.title')}
            message={borrowingBlock ?? t('scan.offlineMessage')}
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
