import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason, useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { ApiError } from '../../services/api';
import { useTheme } from '../../theme';
import {
  Amount,
  Button,
  Card,
  ChipRow,
  EmptyState,
  Screen,
  SectionHeader,
  SkeletonCard,
  SkeletonHero,
  Text,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { ExpiryText } from './components/ExpiryText';
import { PlanCard } from './components/PlanCard';
import { useStoreRequestQuery } from './hooks/useStoreRequestQuery';
import { listPlanChoices, listTerms } from './utils/listPlanChoices';

export function StoreRequestScreen({
  navigation,
  route,
}: ScreenProps<'StoreRequest'>) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const query = useStoreRequestQuery(route.params.code);
  const refresh = useRefresh(query);
  const [chosenTerm, setChosenTerm] = useState<number>();
  const [chosenDealId, setChosenDealId] = useState<string>();

  const request = query.data;
  const offers = request?.offers ?? [];
  // The default is the smallest installment of the lowest rate.
  const termMonths = chosenTerm ?? offers[0]?.plans.at(-1)?.termMonths;
  const choices = listPlanChoices(offers, termMonths);
  const choice =
    choices.find(({ dealId }) => dealId === chosenDealId) ?? choices[0];

  const isRefused = query.error instanceof ApiError && query.error.isRefusal;
  if (isRefused || (request && !choice)) {
    return (
      <Screen title={t('checkout.request.title')} onBack={navigation.goBack}>
        <EmptyState
          illustration="qr"
          title={t('checkout.request.unavailable')}
          message={
            isRefused
              ? getErrorMessage(query.error)
              : t('checkout.request.noDeals')
          }
          actionLabel={t('scan.scanAgain')}
          onAction={() => navigation.replace('StoreScan')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={request?.storeName ?? t('checkout.request.title')}
      onBack={navigation.goBack}
      {...refresh}
      footer={
        request &&
        choice && (
          <Button
            label={t('checkout.request.seePlan')}
            disabledReason={offlineReason}
            onPress={() =>
              navigation.navigate('Quote', {
                product: 'installment',
                principal: request.price,
                dealId: choice.dealId,
                itemName: request.itemName,
                storeRequestCode: request.code,
                termMonths,
              })
            }
          />
        )
      }
    >
      <OfflineNotice query={query} />
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonHero />
            <SkeletonCard />
            <SkeletonCard />
          </>
        }
      >
        {({ itemName, price, expiresAt, serverTime }) => (
          <>
            <Card gap={2} padding={20}>
              <Text color="textSecondary" align="center">
                {itemName}
              </Text>
              <Amount value={price} />
              <ExpiryText
                expiresAt={expiresAt}
                serverTime={serverTime}
                fetchedAt={query.dataUpdatedAt}
                onExpire={() => void query.refetch()}
              />
            </Card>
            <SectionHeader title={t('checkout.request.term')} />
            <ChipRow
              label={t('checkout.request.term')}
              layout={isLargeText ? 'wrap' : 'scroll'}
              options={listTerms(offers).map((term) => ({
                value: String(term),
                label: String(term),
              }))}
              value={String(termMonths)}
              onChange={(term) => setChosenTerm(Number(term))}
            />
            <SectionHeader title={t('checkout.request.deals')} />
            {choices.map(({ dealId, plan }, index) => (
              <PlanCard
                key={dealId}
                plan={plan}
                isCheapest={index === 0 && choices.length > 1}
                isSelected={dealId === choice?.dealId}
                onPress={() => setChosenDealId(dealId)}
              />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
