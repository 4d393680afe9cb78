import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormErrorHandler, useOfflineReason } from '../../hooks';
import { parseAmount } from '../../utils';
import {
  AmountField,
  Button,
  EmptyState,
  Notice,
  Screen,
  TextField,
} from '../common';
import { StoreName } from './components/StoreName';
import { useCreateSaleMutation } from './hooks/useSaleQueries';

const MAX_ITEM_NAME_LENGTH = 80;

export function NewSaleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const createSale = useCreateSaleMutation();
  const form = useForm({ defaultValues: { itemName: '', price: '' } });
  const { errors } = useFormState({ control: form.control });
  const handleError = useFormErrorHandler(form);

  const validateItemName = (text: string) =>
    text.trim() !== '' || t('checkout.newSale.itemRequired');
  const validatePrice = (text: string) => {
    const { error } = parseAmount(text);
    return error === undefined || t(`common.amountErrors.${error}`);
  };

  const submitForm = form.handleSubmit(({ itemName, price }) =>
    createSale.mutate(
      { itemName, price: parseAmount(price).amount ?? price },
      {
        onError: handleError,
        onSuccess: ({ id }) => {
          Keyboard.dismiss();
          form.reset();
          navigation.navigate('Sale', { saleId: id });
        },
      }
    )
  );
  const handleSubmit = () => {
    if (!createSale.isPending) {
      void submitForm();
    }
  };

  return (
    <Screen
      title={t('checkout.title')}
      headerRight={<StoreName />}
      footer={
        <>
          {errors.root && (
            <Notice tone="danger" message={errors.root.message} />
          )}
          <Button
            icon={QrCode}
            label={t('checkout.newSale.showQr')}
            isLoading={createSale.isPending}
            disabledReason={offlineReason}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <Controller
        control={form.control}
        name="itemName"
        rules={{ validate: validateItemName }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('checkout.newSale.item')}
            placeholder={t('checkout.newSale.itemExample')}
            maxLength={MAX_ITEM_NAME_LENGTH}
            returnKeyType="next"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => form.setFocus('price')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="price"
        rules={{ validate: validatePrice }}
        render={({ field, fieldState }) => (
          <AmountField
            ref={field.ref}
            label={t('checkout.newSale.price')}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={handleSubmit}
          />
        )}
      />
      <EmptyState
        isCompact
        illustration="store"
        title={t('checkout.newSale.guideTitle')}
        message={t('checkout.newSale.guideMessage')}
      />
    </Screen>
  );
}
