import Decimal from 'decimal.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPesoShort, parseAmount } from '../../../utils';

type Deal = Schemas['Deal'];

function coversPrice(deal: Deal, price: string | undefined): boolean {
  return (
    price !== undefined &&
    new Decimal(price).gte(deal.minAmount) &&
    new Decimal(price).lte(deal.maxAmount)
  );
}

/** Until the borrower picks a deal, the cheapest that covers the price is selected. */
export function usePurchaseForm(deals: Deal[], initialDealId?: string) {
  const { t } = useTranslation();
  const [priceText, setPriceText] = useState('');
  const [itemName, setItemName] = useState('');
  const [chosenDealId, setChosenDealId] = useState(initialDealId);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { amount, error } = parseAmount(priceText);
  const deal =
    deals.find(({ id }) => id === chosenDealId) ??
    deals.find((candidate) => coversPrice(candidate, amount)) ??
    deals[0];

  function describePriceError(): string | null {
    if (error !== undefined) {
      return t(`common.amountErrors.${error}`);
    }
    if (deal === undefined || coversPrice(deal, amount)) {
      return null;
    }
    return t('shop.store.priceOutsideDeal', {
      min: formatPesoShort(deal.minAmount),
      max: formatPesoShort(deal.maxAmount),
    });
  }

  /** Returns the values if they are valid, and otherwise shows the error. */
  function submit() {
    setHasSubmitted(true);
    return deal && amount && coversPrice(deal, amount)
      ? {
          principal: amount,
          dealId: deal.id,
          itemName: itemName.trim() || undefined,
        }
      : null;
  }

  return {
    priceText,
    setPriceText,
    priceError: hasSubmitted ? describePriceError() : null,
    itemName,
    setItemName,
    selectedDealId: deal?.id,
    selectDeal: setChosenDealId,
    submit,
  };
}
