import type { Tone } from '../../../theme';
import type { Schemas } from '../../../types';

export const SALE_STATUS_TONES: Record<Schemas['SaleStatus'], Tone> = {
  waiting: 'accent',
  choosing: 'accent',
  accepted: 'warning',
  handed_over: 'success',
  expired: 'neutral',
  cancelled: 'neutral',
  returned: 'neutral',
};

/** True while the sale's QR can still lead to a loan. */
export function isAwaitingCustomer({ status }: Schemas['Sale']): boolean {
  return status === 'waiting' || status === 'choosing';
}
