import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { useTheme } from '../../theme';
import { Logo, Notice, Row, Screen, Stack, Text } from '../common';
import { BenefitList } from './components/BenefitList';
import { LanguageButton } from './components/LanguageButton';
import { LegalConsent } from './components/LegalConsent';
import { PhoneForm } from './components/PhoneForm';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { hasExpired } = useSession();
  const { spacing } = useTheme();
  return (
    <Screen
      footer={
        <>
          <PhoneForm
            onCodeSent={(params) => navigation.navigate('Code', params)}
          />
          <LegalConsent />
        </>
      }
    >
      <Stack gap={spacing.xxl} style={{ paddingTop: spacing.xl }}>
        <Row justify="space-between" isWrapping>
          <Logo hasWordmark />
          <LanguageButton />
        </Row>
        {hasExpired && <Notice message={t('auth.welcome.sessionExpired')} />}
        <Text
          variant="display"
          role="heading"
          style={{ marginTop: spacing.xl }}
        >
          {t('auth.welcome.headline')}
          {'\n'}
          <Text variant="display" color="accent">
            {t('auth.welcome.headlineAccent')}
          </Text>
        </Text>
        <BenefitList />
      </Stack>
    </Screen>
  );
}
