import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, formatPhone, useDateFormatter } from '../../../utils';
import {
  Avatar,
  Badge,
  Card,
  DetailRow,
  Divider,
  Row,
  Stack,
  Text,
} from '../../common';
import { useBorrowerName } from '../hooks/useBorrowerName';
import { KycBadge } from './KycBadge';

interface BorrowerCardProps {
  borrower: Schemas['BorrowerOverview'];
}

export function BorrowerCard({ borrower }: BorrowerCardProps) {
  const { t } = useTranslation();
  const { formatInstantDate } = useDateFormatter();
  const getName = useBorrowerName();
  const { account, createdAt, flags, fullName, kycStatus, phone } = borrower;
  return (
    <Card style={{ paddingBottom: 8 }}>
      <Row>
        <Avatar name={fullName} size={44} />
        <Stack flex={1} gap={0}>
          <Text selectable variant="bodyStrong">
            {getName(borrower)}
          </Text>
          {!!fullName && !!phone && (
            <Text selectable variant="bodySmall" color="textSecondary">
              {formatPhone(phone)}
            </Text>
          )}
        </Stack>
      </Row>
      <Row gap={6} isWrapping>
        <KycBadge status={kycStatus} />
        {flags.map((flag) => (
          <Badge
            key={flag}
            icon={Flag}
            tone={
              flag === 'frozen' || flag === 'overdue' ? 'danger' : 'warning'
            }
            label={t(`agent.flags.${flag}`)}
          />
        ))}
      </Row>
      <Stack gap={0}>
        <Divider />
        {account && (
          <>
            <DetailRow
              label={t('agent.borrower.limit')}
              value={formatPeso(account.creditLimit)}
            />
            <DetailRow
              label={t('agent.borrower.available')}
              value={formatPeso(account.availableCredit)}
            />
            <DetailRow
              label={t('agent.borrower.wallet')}
              value={formatPeso(account.walletBalance)}
            />
            <DetailRow
              label={t('agent.borrower.rewards')}
              value={t('agent.borrower.standing', {
                tier: account.tier,
                streak: account.onTimeStreak,
              })}
            />
          </>
        )}
        <DetailRow
          label={t('agent.borrower.joined')}
          value={formatInstantDate(createdAt)}
        />
      </Stack>
    </Card>
  );
}
