import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../theme';
import { countDaysBetween } from '../../../utils';

const WARNING_DAY_COUNT = 7;

export interface StatusLabel {
  label: string;
  tone: Tone;
}

/** Returns a function that says how near a due date is. `businessDate` is the server's. */
export function useDueLabel(): (
  dueDate: string,
  businessDate: string
) => StatusLabel {
  const { t } = useTranslation();
  return (dueDate, businessDate) => {
    const count = countDaysBetween(businessDate, dueDate);
    if (count < 0) {
      return {
        label: t('loans.due.overdue', { count: -count }),
        tone: 'danger',
      };
    }
    if (count === 0) {
      return { label: t('loans.due.today'), tone: 'warning' };
    }
    return {
      label:
        count === 1
          ? t('loans.due.tomorrow')
          : t('loans.due.inDays', { dayCount: count }),
      tone: count <= WARNING_DAY_COUNT ? 'warning' : 'neutral',
    };
  };
}
