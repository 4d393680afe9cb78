import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { useTheme } from '../../theme';
import {
  Logo,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  useHasLimitedHeight,
} from '../common';
import { BenefitList } from './components/BenefitList';
import { LanguageButton } from './components/LanguageButton';
import { LegalConsent } from './components/LegalConsent';
import { PhoneForm } from './components/PhoneForm';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { hasExpired } = useSession();
  const { spacing } = useTheme();
  const isCompact = useHasLimitedHeight();
  const headlineVariant = isCompact ? 'title' : 'display';
  const margin = isCompact ? 0 : spacing.xl;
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
      <Stack
        gap={isCompact ? spacing.lg : spacing.xxl}
        style={{ paddingTop: margin }}
      >
        <Row justify="space-between" isWrapping>
          <Logo hasWordmark />
          <LanguageButton />
        </Row>
        {hasExpired && <Notice message={t('auth.welcome.sessionExpired')} />}
        <Text
          variant={headlineVariant}
          role="heading"
          style={{ marginTop: margin }}
        >
          {t('auth.welcome.headline')}
          {'\n'}
          <Text variant={headlineVariant} color="accent">
            {t('auth.welcome.headlineAccent')}
          </Text>
        </Text>
        <BenefitList />
      </Stack>
    </Screen>
  );
}
