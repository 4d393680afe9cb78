import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useIsOnline } from '../../../hooks';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { Badge, Button, Card, Row, Text, Touchable } from '../../common';
import { useDueLabel, useLoanTitle } from '../../loans';

interface NextPaymentCardProps {
  payment: Schemas['NextPayment'];
  businessDate: string;
}

/** The narrowest screen on which the full heading fits beside its badge. */
const FULL_HEADING_MIN_WIDTH = 375;

export function NextPaymentCard({
  payment,
  businessDate,
}: NextPaymentCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormatter();
  const isOnline = useIsOnline();
  const title = useLoanTitle()(payment);
  const dueLabel = useDueLabel()(payment.dueDate, businessDate);
  const { totalTextScale } = useTheme();
  const { width } = useWindowDimensions();
  const { loanId, seq, termMonths } = payment;
  const upcomingKey =
    width < FULL_HEADING_MIN_WIDTH * totalTextScale
      ? 'loans.list.next'
      : 'home.nextPayment.title';

  return (
    <Card gap={8}>
      <Row justify="space-between" gap={6} isWrapping>
        <Text variant="bodySmall" color="textSecondary">
          {t(
            payment.dueDate < businessDate ? 'loans.list.wasDue' : upcomingKey,
            { date: formatShortDate(payment.dueDate) }
          )}
        </Text>
        <Badge {...dueLabel} />
      </Row>
      <Row stacksOnLargeText>
        <Touchable
          onPress={() => navigation.navigate('Loan', { loanId })}
          style={{ flexGrow: 1, flexShrink: 1 }}
        >
          <Text variant="title">{formatPeso(payment.amountDue)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {termMonths > 1
              ? t('home.nextPayment.installment', { title, seq, termMonths })
              : title}
          </Text>
        </Touchable>
        <Button
          size="small"
          label={t('home.nextPayment.pay')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Pay', { loanId })}
        />
      </Row>
    </Card>
  );
}
