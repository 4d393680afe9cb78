import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useIsOnline } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { Notice, Screen, TextLink, useToast } from '../common';
import { OfflineNotice } from '../data';
import { NewPinEntry } from './components/NewPinEntry';
import { PinPrompt } from './components/PinPrompt';
import {
  useChangePinMutation,
  useCheckPinMutation,
} from './hooks/usePinMutations';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const checkPin = useCheckPinMutation();
  const changePin = useChangePinMutation();
  const [currentPin, setCurrentPin] = useState<string | null>(null);

  const handleChanged = () => {
    showToast(t('profile.changePin.done'));
    navigation.goBack();
  };

  return (
    <Screen title={t('profile.changePin.title')} onBack={navigation.goBack}>
      <OfflineNotice />
      {changePin.isError && (
        <Notice tone="danger" message={getErrorMessage(changePin.error)} />
      )}
      {currentPin === null ? (
        <>
          <PinPrompt
            title={t('profile.changePin.currentTitle')}
            message={t('profile.changePin.currentMessage')}
            isBusy={checkPin.isPending}
            isDisabled={!isOnline}
            error={checkPin.isError ? getErrorMessage(checkPin.error) : null}
            onSubmit={(pin) =>
              checkPin.mutate(pin, { onSuccess: () => setCurrentPin(pin) })
            }
          />
          {isOnline && (
            <TextLink
              label={t('common.pin.forgot')}
              onPress={() => navigation.replace('ResetPin')}
            />
          )}
        </>
      ) : (
        <NewPinEntry
          isBusy={changePin.isPending}
          isDisabled={!isOnline}
          onComplete={(newPin) =>
            changePin.mutate(
              { pin: currentPin, newPin },
              { onSuccess: handleChanged }
            )
          }
        />
      )}
    </Screen>
  );
}
