import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useFormErrorHandler,
  useOfflineReason,
  usePinConfirmation,
} from '../../hooks';
import type { ScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import { Button, Notice, PinSheet, Screen, useToast } from '../common';
import {
  PayoutAccountFields,
  type PayoutAccountValues,
} from './components/PayoutAccountFields';
import {
  useAddPayoutAccountMutation,
  useInstitutionsQuery,
} from './hooks/usePayoutAccounts';

export function AddPayoutAccountScreen({
  navigation,
}: ScreenProps<'AddPayoutAccount'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const institutions = useInstitutionsQuery();
  const addAccount = useAddPayoutAccountMutation();
  const form = useForm<PayoutAccountValues>({
    defaultValues: { institution: '', accountNumber: '' },
  });
  const { errors } = useFormState({ control: form.control });
  const confirmation = usePinConfirmation({
    // The sheet opens only once the form has an institution.
    onConfirm: (pin) =>
      addAccount.mutateAsync({
        account: form.getValues() as Schemas['PayoutAccountInput'],
        pin,
      }),
    onSuccess: () => {
      showToast(t('profile.payout.added'));
      navigation.goBack();
    },
    onError: useFormErrorHandler(form),
  });

  return (
    <Screen
      title={t('profile.payout.add')}
      onBack={navigation.goBack}
      footer={
        institutions.data && (
          <Button
            label={t('profile.payout.save')}
            disabledReason={offlineReason}
            onPress={() => void form.handleSubmit(confirmation.open)()}
          />
        )
      }
    >
      <FormProvider {...form}>
        <PayoutAccountFields />
      </FormProvider>
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <PinSheet
        {...confirmation.sheetProps}
        message={t('profile.payout.pinMessage')}
      />
    </Screen>
  );
}
