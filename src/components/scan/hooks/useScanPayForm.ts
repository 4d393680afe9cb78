import Decimal from 'decimal.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPesoShort, parseAmount } from '../../../utils';
import { useScanChargeQuery } from './useScanQueries';

/** The typed amount and tip, with the charge and the errors that follow. */
export function useScanPayForm(payload: string, scan: Schemas['DecodedScan']) {
  const { t } = useTranslation();
  const [amountText, setAmountText] = useState(scan.amount ?? '');
  const [tipText, setTipText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { amount, error: amountError } = parseAmount(amountText);
  const { amount: tip, error: tipParseError } = parseAmount(tipText);
  // An empty or zero tip is no tip.
  const tipError =
    tipParseError === 'empty' || tipParseError === 'zero'
      ? undefined
      : tipParseError;
  const request =
    amount === undefined || tipError ? null : { payload, amount, tip };

  const hasSurcharge = scan.hasFee || tip !== undefined;
  const chargeQuery = useScanChargeQuery(hasSurcharge ? request : null);
  const total = hasSurcharge ? chargeQuery.data?.total : request?.amount;
  const isOverCap = total !== undefined && new Decimal(total).gt(scan.maxTotal);

  // Half-typed text, such as "1,", is not an error until the payer submits it.
  const describeError = (error: typeof amountError) =>
    isSubmitted && error ? t(`common.amountErrors.${error}`) : null;

  return {
    request,
    total,
    chargeQuery,
    capReason: isOverCap
      ? t('scan.pay.overCap', { amount: formatPesoShort(scan.maxTotal) })
      : null,
    amountField: {
      value: amountText,
      onChangeText: setAmountText,
      error: describeError(amountError),
    },
    tipField: {
      value: tipText,
      onChangeText: setTipText,
      error: describeError(tipError),
    },
    showErrors: () => setIsSubmitted(true),
  };
}
