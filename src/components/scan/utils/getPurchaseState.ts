import Decimal from 'decimal.js';
import type { Schemas } from '../../../types';

export type PurchaseState =
  'pending' | 'paid' | 'partlyRefunded' | 'refunded' | 'failed';

/** Tells a refusal from a refund, which share the status `reversed`. */
export function getPurchaseState({
  status,
  refundedAmount,
}: Schemas['CreditPurchase']): PurchaseState {
  const hasRefund = new Decimal(refundedAmount).gt(0);
  switch (status) {
    case 'pending':
      return 'pending';
    case 'posted':
      return hasRefund ? 'partlyRefunded' : 'paid';
    case 'reversed':
      return hasRefund ? 'refunded' : 'failed';
  }
}
