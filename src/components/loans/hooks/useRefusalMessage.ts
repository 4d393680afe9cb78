import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks';
import type { Schemas } from '../../../types';
import { useDateFormatter } from '../../../utils';

/** Returns a function that says why an action is unavailable, and until when. */
export function useRefusalMessage(): (refusal: Schemas['Refusal']) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { formatInstantDate, formatShortDateTime } = useDateFormatter();
  return ({ code, until }) => {
    const reason = getErrorMessage(code);
    if (!until) {
      return reason;
    }
    // The other waiting periods end at midnight.
    const date =
      code === 'security_hold'
        ? formatShortDateTime(until)
        : formatInstantDate(until);
    return t('loans.availableAgain', {
      reason: reason.replace(/\.$/, ''),
      date,
    });
  };
}
