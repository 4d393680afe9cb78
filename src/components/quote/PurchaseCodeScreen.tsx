import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import { useOpenTab, type ScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import { Button, Screen, SkeletonHero, SkeletonList } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { PurchaseActions } from './components/PurchaseActions';
import { PurchaseCodeCard } from './components/PurchaseCodeCard';
import { PurchaseResult } from './components/PurchaseResult';
import { usePurchaseQuery } from './hooks/useQuoteQueries';

type Purchase = Schemas['StorePurchase'];

function isAwaitingHandover({ status }: Purchase): boolean {
  return status === 'issued' || status === 'redeemed';
}

export function PurchaseCodeScreen({
  navigation,
  route,
}: ScreenProps<'PurchaseCode'>) {
  const { t } = useTranslation();
  const { loanId } = route.params;
  const purchase = usePurchaseQuery(loanId);
  const refresh = useRefresh(purchase);
  const openTab = useOpenTab();
  // On a small phone the steps are below the code, so the title gives the first.
  const isForCashier =
    purchase.data?.status === 'issued' && purchase.data.isInStore;

  const renderFooter = (data: Purchase) => {
    if (isAwaitingHandover(data)) {
      return <PurchaseActions purchase={data} />;
    }
    return data.status === 'handed_over' ? (
      <Button
        label={t('quote.viewLoan')}
        onPress={() => navigation.popTo('Loan', { loanId })}
      />
    ) : (
      <Button
        label={t('quote.purchase.backToShop')}
        onPress={() => openTab('Shop')}
      />
    );
  };

  return (
    <Screen
      {...refresh}
      title={t(
        isForCashier ? 'quote.purchase.cashierTitle' : 'quote.purchase.title'
      )}
      onBack={navigation.goBack}
      footer={purchase.data && renderFooter(purchase.data)}
    >
      <OfflineNotice query={purchase} />
      <QueryContent
        query={purchase}
        skeleton={
          <>
            <SkeletonHero />
            <SkeletonList rowCount={2} />
          </>
        }
      >
        {(data) =>
          isAwaitingHandover(data) ? (
            <PurchaseCodeCard purchase={data} />
          ) : (
            <PurchaseResult purchase={data} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
