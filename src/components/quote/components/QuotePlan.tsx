import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../../hooks';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import { PinSheet, Screen, Text } from '../../common';
import { OfflineNotice } from '../../data';
import { useBorrowingBlockReason } from '../hooks/useBorrowingBlockReason';
import { useHeldQuote } from '../hooks/useHeldQuote';
import { useQuoteAcceptance } from '../hooks/useQuoteAcceptance';
import type { QuoteParamList } from '../routes';
import { AcceptFooter } from './AcceptFooter';
import { CostBreakdown } from './CostBreakdown';
import { DisclosureSheet } from './DisclosureSheet';
import { PriceHoldBadge } from './PriceHoldBadge';
import { RefusalNotice } from './RefusalNotice';
import { ScheduleCard } from './ScheduleCard';
import { TermCard } from './TermCard';

interface QuotePlanProps {
  title: string;
  params: QuoteParamList['Quote'];
  preview: Schemas['QuotePreview'];
  /** The selected one of the preview's terms. */
  pricing: Schemas['Pricing'];
  onChangeTerm: (termMonths: number) => void;
  onRefetchPreview: () => Promise<unknown>;
  onBack: () => void;
}

export function QuotePlan({
  title,
  params,
  preview,
  pricing,
  onChangeTerm,
  onRefetchPreview,
  onBack,
}: QuotePlanProps) {
  const { t } = useTranslation();
  const { payoutAccountId, ...selection } = params;
  const isCash = params.product === 'cash';
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  const blockReason = useBorrowingBlockReason(preview.refusal);
  const deviceBlockReason = useBorrowingBlockReason();
  const { query, deadlineMs, getQuote } = useHeldQuote(
    {
      ...selection,
      termMonths: pricing.termMonths,
      expectedMonthlyRate: pricing.monthlyRate,
    },
    blockReason === null
  );
  const acceptance = useQuoteAcceptance(getQuote, payoutAccountId);
  const refresh = useRefresh({ refetch: onRefetchPreview });
  const renewal = useRefresh({
    refetch: async () => {
      await onRefetchPreview();
      await query.refetch();
      acceptance.reset();
    },
  });

  const holdError =
    query.error ?? (acceptance.isRefusedAsExpired ? 'quote_expired' : null);
  const subject = [params.itemName, preview.storeName]
    .filter(Boolean)
    .join(' · ');
  const installment = formatPeso(pricing.monthlyInstallment);
  const acceptLabel = isCash
    ? t('quote.acceptCash', { amount: formatPeso(pricing.netProceeds) })
    : t('quote.acceptPurchase', { amount: installment });

  return (
    <Screen
      {...refresh}
      title={title}
      onBack={onBack}
      headerRight={
        deadlineMs !== null &&
        blockReason === null &&
        !holdError && <PriceHoldBadge deadlineMs={deadlineMs} />
      }
      footer={
        <AcceptFooter
          label={acceptLabel}
          // An acceptance that timed out may itself be what uses the limit.
          blockReason={
            acceptance.isOutcomeUnknown ? deviceBlockReason : blockReason
          }
          deadlineMs={deadlineMs}
          holdError={holdError}
          acceptanceError={acceptance.errorMessage}
          isRenewing={renewal.isRefreshing}
          onRenew={renewal.onRefresh}
          onOpenDisclosure={() => setIsDisclosureOpen(true)}
          onAccept={acceptance.open}
        />
      }
    >
      <OfflineNotice />
      {!acceptance.isOutcomeUnknown && (
        <RefusalNotice preview={preview} onChangeAmount={onBack} />
      )}
      {subject !== '' && (
        <Text variant="label" color="textSecondary" align="center">
          {subject}
        </Text>
      )}
      <TermCard
        terms={preview.terms}
        selected={pricing}
        onChange={onChangeTerm}
      />
      <CostBreakdown pricing={pricing} isCash={isCash} />
      <ScheduleCard pricing={pricing} dueDates={preview.dueDates} />
      <DisclosureSheet
        isVisible={isDisclosureOpen}
        quote={query}
        onClose={() => setIsDisclosureOpen(false)}
      />
      <PinSheet
        {...acceptance.sheetProps}
        message={t('quote.pinMessage', {
          amount: installment,
          months: t('quote.months', { count: pricing.termMonths }),
          total: formatPeso(pricing.totalCost),
        })}
      />
    </Screen>
  );
}
