import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';
import { useOfflineReason, useRefresh } from '../../hooks';
import { useOpenTab, type ScreenProps } from '../../navigation';
import {
  AmountField,
  Button,
  EmptyState,
  FinanceTerm,
  ListCard,
  Row,
  Screen,
  SectionHeader,
  SkeletonHero,
  SkeletonList,
  Stack,
  TextField,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { DealRow } from './components/DealRow';
import { StoreHero } from './components/StoreHero';
import { useDealText } from './hooks/useDealText';
import { usePurchaseForm } from './hooks/usePurchaseForm';
import { useStoreQuery } from './hooks/useStoreQueries';

const MAX_ITEM_NAME_LENGTH = 80;

export function StoreScreen({ navigation, route }: ScreenProps<'Store'>) {
  const { t } = useTranslation();
  const store = useStoreQuery(route.params.storeId);
  const refresh = useRefresh(store);
  const offlineReason = useOfflineReason();
  const openTab = useOpenTab();
  const { describeStore } = useDealText();
  const deals = store.data?.deals ?? [];
  const form = usePurchaseForm(deals, route.params.dealId);
  const priceInput = useRef<TextInputInstance>(null);

  const handleSubmit = () => {
    const values = form.submit();
    if (values === null) {
      priceInput.current?.focus();
    } else {
      navigation.navigate('Quote', { product: 'installment', ...values });
    }
  };

  const purchaseForm = (
    <>
      <TextField
        label={t('shop.store.itemName')}
        placeholder={t('shop.store.itemNamePlaceholder')}
        value={form.itemName}
        onChangeText={form.setItemName}
        maxLength={MAX_ITEM_NAME_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => priceInput.current?.focus()}
      />
      <AmountField
        ref={priceInput}
        label={t('shop.store.price')}
        value={form.priceText}
        onChangeText={form.setPriceText}
        error={form.priceError}
      />
      <SectionHeader title={t('shop.store.deals')} />
      <Stack role="radiogroup" aria-label={t('shop.store.deals')} gap={8}>
        {deals.map((deal) => (
          <ListCard key={deal.id} isSelected={deal.id === form.selectedDealId}>
            <DealRow
              deal={deal}
              isSelected={deal.id === form.selectedDealId}
              onPress={() => form.selectDeal(deal.id)}
            />
          </ListCard>
        ))}
      </Stack>
      <Row isWrapping gap={16}>
        <FinanceTerm term="monthlyRate" />
        <FinanceTerm term="downPayment" />
      </Row>
    </>
  );

  return (
    <Screen
      {...refresh}
      title={t('shop.store.title')}
      onBack={navigation.goBack}
      footer={
        deals.length > 0 && (
          <Button
            label={t('shop.store.submit')}
            disabledReason={offlineReason}
            onPress={handleSubmit}
          />
        )
      }
    >
      <OfflineNotice query={store} />
      <QueryContent
        query={store}
        skeleton={
          <>
            <SkeletonHero />
            <SkeletonList rowCount={2} />
          </>
        }
      >
        {(data) => (
          <>
            <StoreHero
              category={data.category}
              overline={describeStore(data)}
              title={data.name}
              caption={t('shop.store.tagline')}
            />
            {deals.length > 0 ? (
              purchaseForm
            ) : (
              <EmptyState
                illustration="store"
                title={t('shop.store.noDeals.title')}
                message={t('shop.store.noDeals.message')}
                actionLabel={t('shop.store.noDeals.action')}
                onAction={() => openTab('Shop')}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
