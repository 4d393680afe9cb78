import Decimal from 'decimal.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import {
  countDaysBetween,
  formatPesoShort,
  formatRate,
  getBusinessDate,
  useDateFormatter,
} from '../../../utils';

type Deal = Schemas['Deal'];

const END_DATE_NOTICE_DAYS = 60;

/** The phrases that describe deals and stores. */
export function useDealText() {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const [today] = useState(() => getBusinessDate(Date.now()));
  return {
    describeRate: ({ monthlyRate }: Deal) =>
      new Decimal(monthlyRate).isZero()
        ? t('shop.deal.zeroInterest')
        : t('shop.deal.monthlyRate', { rate: formatRate(monthlyRate) }),
    describeDownPayment: ({ downPaymentRate }: Deal) =>
      new Decimal(downPaymentRate).isZero()
        ? t('shop.deal.noDownPayment')
        : t('shop.deal.downPayment', { rate: formatRate(downPaymentRate) }),
    describeTerms: ({ terms }: Deal) =>
      t('shop.deal.terms', { count: terms.at(-1), terms: terms.join(', ') }),
    describePriceRange: ({ minAmount, maxAmount }: Deal) =>
      t('shop.deal.priceRange', {
        min: formatPesoShort(minAmount),
        max: formatPesoShort(maxAmount),
      }),
    /** Null when `validUntil` is more than `END_DATE_NOTICE_DAYS` away. */
    describeEndDate: ({ validUntil }: Deal) =>
      countDaysBetween(today, validUntil) <= END_DATE_NOTICE_DAYS
        ? t('shop.deal.until', { date: formatShortDate(validUntil) })
        : null,
    describeStore: (store: Schemas['StoreSummary']) => {
      const onlineChannel = store.isInStore ? 'both' : 'online';
      const channel = store.checkoutUrl ? onlineChannel : 'inStore';
      return `${t(`shop.categories.${store.category}`)} · ${t(`shop.channels.${channel}`)}`;
    },
  };
}
