import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useSignOut } from '../../../hooks';
import { Avatar, Button, Sheet, Touchable } from '../../common';
import { AppearanceSection } from '../../profile';

export function AccountMenu() {
  const { t } = useTranslation();
  const { displayName } = useMe();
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
        <AppearanceSection />
      </Sheet>
    </>
  );
}
