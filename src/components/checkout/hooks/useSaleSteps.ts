import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { useDateFormatter } from '../../../utils';
import type { TimelineStep } from '../../common';
import { isAwaitingCustomer } from '../utils/saleStatus';

export function useSaleSteps(sale: Schemas['Sale']): TimelineStep[] {
  const { t } = useTranslation();
  const { formatTime, formatShortDateTime, formatInstantDate } =
    useDateFormatter();
  const { status, request, purchase } = sale;
  const context = sale.isDispatch ? 'dispatch' : 'handover';

  const formatMoment = (instant: string) =>
    formatInstantDate(instant) === formatInstantDate(sale.serverTime)
      ? formatTime(instant)
      : formatShortDateTime(instant);
  const steps: TimelineStep[] = [];
  const addPastStep = (
    title: string,
    instant: string | null | undefined,
    stepStatus: TimelineStep['status'] = 'done'
  ) => {
    if (instant) {
      steps.push({ title, detail: formatMoment(instant), status: stepStatus });
    }
  };

  addPastStep(t('checkout.steps.created'), request && sale.createdAt);
  addPastStep(t('checkout.steps.accepted'), purchase?.acceptedAt);
  addPastStep(t('checkout.steps.redeemed'), request ? null : sale.createdAt);
  addPastStep(t(`checkout.${context}.done`), purchase?.handedOverAt);

  if (isAwaitingCustomer(sale)) {
    steps.push({
      title: t(
        request?.scannedAt
          ? 'checkout.steps.choosing'
          : 'checkout.steps.waiting'
      ),
      detail: request?.scannedAt
        ? t('checkout.steps.scannedAt', {
            time: formatMoment(request.scannedAt),
          })
        : t('checkout.steps.howToScan'),
      status: 'current',
    });
    steps.push({
      title: t(`checkout.${context}.step`),
      detail: t('checkout.steps.afterAcceptance'),
      status: 'upcoming',
    });
  } else if (status === 'accepted') {
    steps.push({ title: t(`checkout.${context}.step`), status: 'current' });
  } else if (status !== 'handed_over') {
    const endedAt = sale.endedAt ?? request?.expiresAt;
    addPastStep(t(`checkout.statuses.${status}`), endedAt, 'failed');
  }
  return steps;
}
