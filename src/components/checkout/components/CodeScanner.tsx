import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason } from '../../../hooks';
import { Button, Screen, Sheet, TextField } from '../../common';
import { ScannerView, ScanProblemSheet } from '../../scan';

interface CodeScannerProps<Result> {
  title: string;
  hint: string;
  onBack?: () => void;
  mutation: {
    error: unknown;
    isPending: boolean;
    reset(): void;
    mutateAsync(code: string): Promise<Result>;
  };
  onSuccess: (result: Result) => void;
}

const MAX_CODE_TEXT_LENGTH = 40;

/** A whole screen that takes a store code from the camera or the keyboard. */
export function CodeScanner<Result>({
  hint,
  mutation,
  onSuccess,
  ...screenProps
}: CodeScannerProps<Result>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const [openSheet, setOpenSheet] = useState<'typing' | 'problem' | null>(null);
  const [typedCode, setTypedCode] = useState('');
  const closeSheet = () => setOpenSheet(null);

  const submitCode = (code: string) => {
    mutation.mutateAsync(code).then(
      (result) => {
        closeSheet();
        setTypedCode('');
        onSuccess(result);
      },
      // A typed code's error appears beside its field.
      () => setOpenSheet((sheet) => sheet ?? 'problem')
    );
  };
  const submitTypedCode = () => {
    if (!mutation.isPending) {
      submitCode(typedCode);
    }
  };

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={
        <Button
          variant="secondary"
          icon={Keyboard}
          label={t('checkout.code.type')}
          isDisabled={offlineReason !== null}
          onPress={() => {
            mutation.reset();
            setOpenSheet('typing');
          }}
        />
      }
    >
      <ScannerView
        hint={hint}
        isBusy={mutation.isPending}
        isPaused={openSheet !== null}
        onScan={submitCode}
      />
      <ScanProblemSheet
        error={mutation.error}
        isVisible={openSheet === 'problem'}
        onClose={closeSheet}
      />
      <Sheet
        isVisible={openSheet === 'typing'}
        title={t('checkout.code.type')}
        onClose={closeSheet}
        footer={
          <Button
            label={t('common.continue')}
            isLoading={mutation.isPending}
            disabledReason={offlineReason}
            onPress={submitTypedCode}
          />
        }
      >
        <TextField
          label={t('checkout.code.label')}
          hint={t('checkout.code.hint')}
          variant="title"
          placeholder="XXXX-XXXX"
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          maxLength={MAX_CODE_TEXT_LENGTH}
          value={typedCode}
          error={mutation.error ? getErrorMessage(mutation.error) : null}
          onChangeText={setTypedCode}
          onSubmitEditing={submitTypedCode}
        />
      </Sheet>
    </Screen>
  );
}
