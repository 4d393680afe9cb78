import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { useDateFormatter } from '../../utils';
import {
  Button,
  Illustration,
  ListCard,
  ListRow,
  Notice,
  ResultView,
  Screen,
} from '../common';
import { NewPinEntry } from './components/NewPinEntry';
import { ResetPinForm } from './components/ResetPinForm';
import { useSendResetCodeMutation } from './hooks/usePinMutations';

type Stage =
  | { name: 'intro' | 'pin' }
  | { name: 'verify'; newPin: string; phone: string }
  | { name: 'done'; holdUntil: string };

const FACTS = [
  { name: 'proof', icon: IdCard },
  { name: 'hold', icon: Clock },
  { name: 'devices', icon: LogOut },
] as const;

/** The PIN is chosen first, so that the code's 5 minutes start when it is needed. */
export function ResetPinScreen({ navigation }: ScreenProps<'ResetPin'>) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const sendCode = useSendResetCodeMutation();
  const [stage, setStage] = useState<Stage>({ name: 'intro' });
  const header = {
    title: t('profile.resetPin.title'),
    onBack: navigation.goBack,
  };

  const handlePinChosen = (newPin: string) =>
    sendCode.mutate(undefined, {
      onSuccess: ({ phone }) => setStage({ name: 'verify', newPin, phone }),
    });

  switch (stage.name) {
    case 'intro':
      return (
        <Screen
          {...header}
          footer={
            <Button
              label={t('common.continue')}
              disabledReason={offlineReason}
              onPress={() => setStage({ name: 'pin' })}
            />
          }
        >
          <Illustration name="lock" width={140} />
          <ListCard>
            {FACTS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`profile.resetPin.facts.${name}.title`)}
                subtitle={t(`profile.resetPin.facts.${name}.detail`)}
              />
            ))}
          </ListCard>
        </Screen>
      );
    case 'pin':
      return (
        <Screen {...header}>
          {sendCode.isError && (
            <Notice tone="danger" message={getErrorMessage(sendCode.error)} />
          )}
          <NewPinEntry
            isBusy={sendCode.isPending}
            onComplete={handlePinChosen}
          />
        </Screen>
      );
    case 'verify':
      return (
        <ResetPinForm
          newPin={stage.newPin}
          phone={stage.phone}
          onBack={navigation.goBack}
          onReset={(holdUntil) => setStage({ name: 'done', holdUntil })}
        />
      );
    case 'done':
      return (
        <Screen
          footer={
            <Button label={t('common.done')} onPress={navigation.goBack} />
          }
        >
          <ResultView
            status="success"
            illustration="lock"
            title={t('profile.resetPin.doneTitle')}
            message={t('profile.resetPin.doneMessage', {
              time: formatShortDateTime(stage.holdUntil),
            })}
          />
        </Screen>
      );
  }
}
