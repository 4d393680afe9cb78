import Decimal from 'decimal.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue, useErrorMessage } from '../../../hooks';
import { hasErrorCode } from '../../../services/api';
import { formatPesoShort, parseAmount } from '../../../utils';
import { findTerm, useQuotePreviewQuery } from '../../quote';

export const SLIDER_MIN_PESOS = 1_000;
const DEFAULT_PESOS = 10_000;

function formatInput(pesos: number): string {
  return formatPesoShort(String(pesos)).replace('₱', '');
}

/** The amount that the field and the slider share, with the server's figures for it. */
export function useCashAmount(availableCredit: string | undefined) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [typedText, setTypedText] = useState<string | null>(null);
  const maxPesos = new Decimal(availableCredit ?? 0).floor().toNumber();
  const text =
    typedText ??
    formatInput(Math.max(SLIDER_MIN_PESOS, Math.min(DEFAULT_PESOS, maxPesos)));
  const { amount, error } = parseAmount(text);

  // Figures and errors wait for a pause, so a half-typed amount shows neither.
  const isSettled = useDebouncedValue(text) === text;
  const hasRequest =
    isSettled && amount !== undefined && availableCredit !== undefined;
  const preview = useQuotePreviewQuery(
    hasRequest ? { product: 'cash', principal: amount } : null
  );
  const isBelowMinimum = hasErrorCode(preview.error, 'amount_below_minimum');

  function describeError(): string | null {
    if (error !== undefined) {
      return isSettled ? t(`common.amountErrors.${error}`) : null;
    }
    if (isBelowMinimum) {
      return getErrorMessage(preview.error);
    }
    return new Decimal(amount).gt(availableCredit ?? amount)
      ? getErrorMessage('limit_exceeded')
      : null;
  }

  const isValid = amount !== undefined && !isBelowMinimum;
  return {
    text,
    setText: setTypedText,
    error: describeError(),
    /** Present even over the limit, whose figures the quote still shows. */
    principal: isValid ? amount : undefined,
    pesos: new Decimal(amount ?? 0).floor().toNumber(),
    setPesos: (pesos: number) => setTypedText(formatInput(pesos)),
    maxPesos,
    example: isValid ? findTerm(preview.data?.terms ?? []) : undefined,
    isExampleStale: preview.isPlaceholderData,
  };
}
