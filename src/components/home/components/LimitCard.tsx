import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { calculateRatio, formatPesoShort } from '../../../utils';
import {
  Amount,
  FinanceTerm,
  HeroCard,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../common';

interface LimitCardProps {
  account: Schemas['Account'];
}

export function LimitCard({ account }: LimitCardProps) {
  const { t } = useTranslation();
  const { availableCredit, creditLimit, usedCredit } = account;
  return (
    <HeroCard>
      <Stack gap={0} align="center">
        <FinanceTerm
          term="creditLimit"
          label={t('home.limit.available')}
          variant="bodySmall"
          color="textSecondary"
        />
        <Amount value={availableCredit} hasCountUp />
      </Stack>
      <Stack gap={8}>
        <ProgressBar
          ratio={calculateRatio(availableCredit, creditLimit)}
          label={t('home.limit.available')}
        />
        <Row justify="space-between" gap={4} isWrapping stacksOnLargeText>
          <Text variant="caption" color="textSecondary" align="center">
            {t('home.limit.used', { amount: formatPesoShort(usedCredit) })}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('home.limit.total', { amount: formatPesoShort(creditLimit) })}
          </Text>
        </Row>
      </Stack>
    </HeroCard>
  );
}
