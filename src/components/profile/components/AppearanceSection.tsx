import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../../hooks';
import { LANGUAGES } from '../../../locales';
import { SectionHeader, SegmentedControl } from '../../common';

const THEMES = ['dark', 'light', 'system'] as const;

export function AppearanceSection() {
  const { t } = useTranslation();
  const { language, setLanguage, theme, setTheme } = usePreferences();
  return (
    <>
      <SectionHeader title={t('profile.appearance.title')} />
      <SegmentedControl
        label={t('profile.appearance.language')}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`profile.appearance.languages.${value}`),
        }))}
        value={language}
        onChange={setLanguage}
      />
      <SegmentedControl
        label={t('profile.appearance.theme')}
        options={THEMES.map((value) => ({
          value,
          label: t(`profile.appearance.themes.${value}`),
        }))}
        value={theme}
        onChange={setTheme}
      />
    </>
  );
}
