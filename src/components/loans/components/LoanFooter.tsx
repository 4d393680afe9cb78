import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../../hooks';
import { useOpenTab } from '../../../navigation';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import { Button, Row, Text } from '../../common';
import { useRefusalMessage } from '../hooks/useRefusalMessage';
import { getLoanStage } from '../utils/loanStage';

interface LoanFooterProps {
  loan: Schemas['Loan'];
}

/** The main action of the loan's stage. */
export function LoanFooter({ loan }: LoanFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const params = { loanId: loan.id };
  if (loan.nextDueDate) {
    return <RepaymentActions loan={loan} />;
  }

  switch (getLoanStage(loan)) {
    case 'awaitingHandover':
      return (
        <Button
          label={t('loans.detail.showCode')}
          onPress={() => navigation.navigate('PurchaseCode', params)}
        />
      );
    case 'sending':
      return (
        <Button
          label={t('loans.detail.trackCash')}
          onPress={() => navigation.navigate('Disbursement', params)}
        />
      );
    case 'closed':
      return (
        <Button
          icon={Award}
          label={t('loans.detail.getCertificate')}
          onPress={() => navigation.navigate('Certificate', params)}
        />
      );
    default:
      return (
        <Button
          variant="secondary"
          label={t('loans.detail.backToLoans')}
          onPress={() => openTab('Loans')}
        />
      );
  }
}

function RepaymentActions({ loan }: LoanFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const getRefusalMessage = useRefusalMessage();
  const params = { loanId: loan.id };
  // After a change, the Flexi screen stays open to show it and the next date.
  const flexiBlock =
    loan.flexiBlock?.code === 'flexi_used_recently' ? null : loan.flexiBlock;
  const disabledReason =
    offlineReason ?? (flexiBlock && getRefusalMessage(flexiBlock));

  return (
    <>
      {!!disabledReason && (
        <Text
          variant="caption"
          color={offlineReason ? 'warning' : 'textSecondary'}
          align="center"
        >
          {disabledReason}
        </Text>
      )}
      <Row stacksOnLargeText>
        <Button
          variant="secondary"
          label={t('flexi.title')}
          isDisabled={!!disabledReason}
          onPress={() => navigation.navigate('Flexi', params)}
        />
        <Button
          flex={1}
          label={t('loans.pay', { amount: formatPeso(loan.amountDue) })}
          isDisabled={!!offlineReason}
          onPress={() => navigation.navigate('Pay', params)}
        />
      </Row>
    </>
  );
}
