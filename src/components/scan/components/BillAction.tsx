import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../../hooks';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import { Button } from '../../common';

/** Pay while something is unpaid on `bill`, and otherwise Scan to Pay. */
export function BillAction({ bill }: { bill?: Schemas['Loan'] | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  return bill?.nextDueDate ? (
    <Button
      label={t('scan.payAmount', { amount: formatPeso(bill.totalUnpaid) })}
      disabledReason={offlineReason}
      onPress={() => navigation.navigate('Pay', { loanId: bill.id })}
    />
  ) : (
    <Button
      label={t('scan.title')}
      disabledReason={offlineReason}
      onPress={() => navigation.navigate('Scan', undefined, { pop: true })}
    />
  );
}
