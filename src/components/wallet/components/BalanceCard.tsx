import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks';
import { Amount, Button, HeroCard, Row, Stack, Text } from '../../common';

export function BalanceCard({ balance }: { balance: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <HeroCard>
        <Stack gap={2} style={{ paddingVertical: 8 }}>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('wallet.balance')}
          </Text>
          <Amount value={balance} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('wallet.purpose')}
          </Text>
        </Stack>
      </HeroCard>
      <Row stacksOnLargeText>
        <Button
          flex={1}
          label={t('wallet.cashIn.title')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('CashIn')}
        />
        <Button
          flex={1}
          variant="secondary"
          label={t('wallet.withdraw.title')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Withdraw')}
        />
      </Row>
    </>
  );
}
