import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import { formatPeso, formatPesoShort } from '../../../utils';
import type { Method } from '../utils/methods';

/** A method's texts. `walletBalance` is the limit of the Gaan wallet. */
export function useMethodText(walletBalance = '0') {
  const { t } = useTranslation();

  function describeLimits({ group, minAmount, maxAmount }: Method) {
    const min = minAmount && formatPesoShort(minAmount);
    const max = maxAmount && formatPesoShort(maxAmount);
    if (group === 'wallet') {
      return formatPeso(walletBalance);
    }
    if (min && max) {
      return t('payment.methods.range', { min, max });
    }
    if (min) {
      return t('payment.methods.from', { min });
    }
    return max && t('payment.methods.upTo', { max });
  }

  function describeMethod(method: Method): string {
    const postingTime = t(`payment.postingTime.${method.postingTime}`);
    return [describeLimits(method), postingTime].filter(Boolean).join(' · ');
  }

  function getLimitError(method?: Method, amount?: string): string | null {
    if (method === undefined || amount === undefined) {
      return null;
    }
    const { name, group, minAmount, maxAmount } = method;
    const value = new Decimal(amount);
    if (group === 'wallet' && value.gt(walletBalance)) {
      return t('payment.methods.walletShort', {
        amount: formatPeso(value.minus(walletBalance)),
      });
    }
    if (minAmount && value.lt(minAmount)) {
      return t('payment.methods.belowMinimum', {
        name,
        amount: formatPesoShort(minAmount),
      });
    }
    if (maxAmount && value.gt(maxAmount)) {
      return t('payment.methods.aboveMaximum', {
        name,
        amount: formatPesoShort(maxAmount),
      });
    }
    return null;
  }

  function getMethodName({ id, name }: Pick<Method, 'id' | 'name'>): string {
    return id === 'wallet' ? t('payment.groups.wallet') : name;
  }

  return { describeMethod, getLimitError, getMethodName };
}
