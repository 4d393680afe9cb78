import { useNavigation } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { InlineLink, Text } from '../../common';

export function LegalConsent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderLink = (document: 'terms' | 'privacy') => (
    <InlineLink onPress={() => navigation.navigate('Legal', { document })} />
  );
  return (
    <Text variant="caption" color="textSecondary" align="center">
      <Trans
        t={t}
        i18nKey="auth.welcome.consent"
        components={{
          terms: renderLink('terms'),
          privacy: renderLink('privacy'),
        }}
      />
    </Text>
  );
}
