import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineReason, useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import {
  Button,
  Confetti,
  Notice,
  Screen,
  SkeletonCard,
  SkeletonHero,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { SaleActionSheet, type SaleAction } from './components/SaleActionSheet';
import { SaleDetails } from './components/SaleDetails';
import { StoreName } from './components/StoreName';
import { useSaleQuery } from './hooks/useSaleQueries';
import { isAwaitingCustomer } from './utils/saleStatus';

export function SaleScreen({ navigation, route }: ScreenProps<'Sale'>) {
  const { saleId, isRepeatRedemption } = route.params;
  const { t } = useTranslation();
  const query = useSaleQuery(saleId);
  const refresh = useRefresh(query);
  // The last action outlives its sheet, which keeps its text as it slides away.
  const [action, setAction] = useState<SaleAction>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sale = query.data;

  const handleAction = (nextAction: SaleAction) => {
    setAction(nextAction);
    setIsSheetVisible(true);
  };

  return (
    <Screen
      title={t('checkout.title')}
      headerRight={<StoreName />}
      onBack={navigation.goBack}
      {...refresh}
      footer={
        sale && (
          <SaleButtons
            sale={sale}
            onAction={handleAction}
            onDone={navigation.goBack}
          />
        )
      }
    >
      <OfflineNotice query={query} />
      {isRepeatRedemption && action === undefined && (
        <Notice tone="warning" message={t('checkout.sale.repeatRedemption')} />
      )}
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonHero />
            <SkeletonCard />
          </>
        }
      >
        {(data) => (
          <SaleDetails
            sale={data}
            fetchedAt={query.dataUpdatedAt}
            onExpire={() => void query.refetch()}
          />
        )}
      </QueryContent>
      {action === 'handover' && sale?.status === 'handed_over' && <Confetti />}
      {sale && (
        <SaleActionSheet
          sale={sale}
          action={action ?? 'cancellation'}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}

interface SaleButtonsProps {
  sale: Schemas['Sale'];
  onAction: (action: SaleAction) => void;
  onDone: () => void;
}

function SaleButtons({ sale, onAction, onDone }: SaleButtonsProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const isAccepted = sale.status === 'accepted';
  const isOpen = isAccepted || isAwaitingCustomer(sale);
  return (
    <>
      {isAccepted && (
        <Button
          label={t(
            `checkout.${sale.isDispatch ? 'dispatch' : 'handover'}.action`
          )}
          disabledReason={offlineReason}
          onPress={() => onAction('handover')}
        />
      )}
      {!isOpen && <Button label={t('common.done')} onPress={onDone} />}
      {(isOpen || sale.purchase?.isReturnable) && (
        <Button
          variant="secondary"
          label={t(`checkout.${isOpen ? 'cancellation' : 'return'}.action`)}
          isDisabled={offlineReason !== null}
          onPress={() => onAction(isOpen ? 'cancellation' : 'return')}
        />
      )}
    </>
  );
}
