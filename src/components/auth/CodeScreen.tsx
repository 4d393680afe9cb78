import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { hasErrorCode } from '../../services/api';
import { formatInlinePhone } from '../../utils';
import { Button, CodeField, IconTile, Screen, Stack, Text } from '../common';
import { ResendCode } from './components/ResendCode';
import { useSignInMutation } from './hooks/useSignInMutation';

const CODE_LENGTH = 6;

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { phone, resendAt } = route.params;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const signIn = useSignInMutation(phone);
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const serverError = signIn.isError ? getErrorMessage(signIn.error) : null;

  const submitCode = (value: string) =>
    signIn.mutate(value, {
      onError: (error) => {
        // A full field would ignore the next typed or autofilled code.
        if (hasErrorCode(error, 'code_incorrect', 'code_expired')) {
          setCode('');
        }
      },
    });

  const handleChange = (value: string) => {
    if (signIn.isPending || (value === code && value !== '')) {
      return;
    }
    setCode(value);
    setIsIncomplete(false);
    if (value.length === CODE_LENGTH) {
      submitCode(value);
    } else {
      signIn.reset();
    }
  };

  const handleSubmit = () => {
    if (code.length < CODE_LENGTH) {
      setIsIncomplete(true);
    } else if (!signIn.isPending) {
      submitCode(code);
    }
  };

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('auth.code.signIn')}
          isLoading={signIn.isPending}
          disabledReason={offlineReason}
          onPress={handleSubmit}
        />
      }
    >
      <IconTile icon={MessageSquareText} />
      <Stack gap={4} style={{ marginBottom: 8 }}>
        <Text variant="title" role="heading">
          {t('auth.code.title')}
        </Text>
        <Text color="textSecondary">
          {t('auth.code.sentTo', { phone: formatInlinePhone(phone) })}
        </Text>
      </Stack>
      <CodeField
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        length={CODE_LENGTH}
        autoFocus
        value={code}
        error={isIncomplete ? t('auth.code.incomplete') : serverError}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <ResendCode
        phone={phone}
        initialResendAt={resendAt}
        onResent={() => handleChange('')}
      />
    </Screen>
  );
}
