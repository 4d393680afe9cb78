import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../theme';

/** For a short wait inside content. A loading screen shows a skeleton instead. */
export function Spinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
    />
  );
}
