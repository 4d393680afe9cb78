import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, usePreferences, useSignOut } from '../../../hooks';
import {
  Avatar,
  Button,
  Field,
  SegmentedControl,
  Sheet,
  Touchable,
} from '../../common';

const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'fil', label: 'Filipino' },
] as const;
const THEMES = ['dark', 'light', 'system'] as const;

export function AccountMenu() {
  const { t } = useTranslation();
  const { displayName } = useMe();
  const { language, setLanguage, theme, setTheme } = usePreferences();
  const signOut = useSignOut();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={t('agent.account.title')}
        onPress={() => setIsVisible(true)}
        style={{ padding: 4, marginRight: -4 }}
      >
        <Avatar name={displayName} />
      </Touchable>
      <Sheet
        isVisible={isVisible}
        title={t('agent.account.title')}
        message={t('agent.account.signedInAs', { name: displayName })}
        onClose={() => setIsVisible(false)}
        footer={
          <Button
            variant="danger"
            icon={LogOut}
            label={t('agent.account.signOut')}
            onPress={() => void signOut()}
          />
        }
      >
        <Field label={t('agent.account.language')}>
          <SegmentedControl
            label={t('agent.account.language')}
            options={LANGUAGES}
            value={language}
            onChange={setLanguage}
          />
        </Field>
        <Field label={t('agent.account.theme')}>
          <SegmentedControl
            label={t('agent.account.theme')}
            options={THEMES.map((value) => ({
              value,
              label: t(`agent.account.themes.${value}`),
            }))}
            value={theme}
            onChange={setTheme}
          />
        </Field>
      </Sheet>
    </>
  );
}
