import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import {
  Confetti,
  Notice,
  Screen,
  SkeletonHero,
  SkeletonList,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { SaleActionSheet, type SaleAction } from './components/SaleActionSheet';
import { SaleMainButton, SaleReversalButton } from './components/SaleButtons';
import { SaleDetails } from './components/SaleDetails';
import { StoreName } from './components/StoreName';
import { useSaleQuery } from './hooks/useSaleQueries';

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
          <SaleMainButton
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
            <SkeletonList rowCount={3} />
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
      {sale && <SaleReversalButton sale={sale} onAction={handleAction} />}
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
