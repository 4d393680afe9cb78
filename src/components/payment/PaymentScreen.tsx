import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import { useOpenTab } from '../../navigation/useOpenTab';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../types';
import {
  Button,
  IconButton,
  Screen,
  SkeletonCard,
  SkeletonHero,
  type QrCodeHandle,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { AlreadyPaidButton } from './components/AlreadyPaidButton';
import { PaymentBody } from './components/PaymentBody';
import { PendingActions } from './components/PendingActions';
import { usePaymentQuery } from './hooks/usePaymentQueries';

function getTitleKey(payment?: Schemas['Payment']) {
  if (payment?.receipt) {
    return 'payment.receipt.title';
  }
  return payment && !payment.loanId ? 'wallet.cashIn.title' : 'payment.title';
}

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation();
  const { paymentId, isNew = false } = route.params;
  const query = usePaymentQuery(paymentId);
  const refresh = useRefresh(query);
  const openTab = useOpenTab();
  const qrCodeRef = useRef<QrCodeHandle>(null);

  function renderActions(payment: Schemas['Payment']) {
    const { status, loanId, receipt } = payment;
    if (status === 'pending') {
      return <PendingActions payment={payment} qrCodeRef={qrCodeRef} />;
    }
    if (status === 'failed') {
      return (
        <>
          <Button
            label={t('payment.failure.startAgain')}
            onPress={() =>
              loanId
                ? navigation.replace('Pay', { loanId })
                : navigation.replace('CashIn')
            }
          />
          <AlreadyPaidButton paymentId={paymentId} variant="secondary" />
        </>
      );
    }
    return (
      <>
        {loanId && receipt?.breakdown?.isLoanClosed && (
          <Button
            variant="secondary"
            label={t('payment.receipt.viewCertificate')}
            onPress={() => navigation.navigate('Certificate', { loanId })}
          />
        )}
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </>
    );
  }

  return (
    <Screen
      title={t(getTitleKey(query.data))}
      onBack={navigation.goBack}
      headerRight={
        query.data && (
          <IconButton
            icon={MessageCircle}
            label={t('payment.askInChat')}
            onPress={() =>
              openTab('Chat', {
                attachment: { kind: 'payment', id: paymentId },
              })
            }
          />
        )
      }
      footer={query.data && renderActions(query.data)}
      {...refresh}
    >
      <OfflineNotice query={query} />
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonHero />
            <SkeletonCard />
          </>
        }
      >
        {(payment) => (
          <PaymentBody
            key={payment.id}
            payment={payment}
            isNew={isNew}
            qrCodeRef={qrCodeRef}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
