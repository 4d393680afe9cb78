import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../../hooks';
import { Button } from '../../common';

/** Names the other language, in that language. */
export function LanguageButton() {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  return (
    <Button
      label={t('auth.welcome.otherLanguage')}
      icon={Languages}
      variant="tonal"
      size="small"
      onPress={() => setLanguage(language === 'en' ? 'fil' : 'en')}
    />
  );
}
