import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../utils';

interface NamedBorrower {
  fullName?: string | null;
  phone?: string | null;
}

/** A borrower who has not applied has only a number, and an erased one has neither. */
export function useBorrowerName(): (borrower?: NamedBorrower | null) => string {
  const { t } = useTranslation();
  return (borrower) =>
    borrower?.fullName ??
    (borrower?.phone ? formatPhone(borrower.phone) : t('agent.borrower.title'));
}
