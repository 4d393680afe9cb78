import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAmount } from '../../../utils';

/** A typed amount. Half-typed text such as "1," is no error until blur or submit. */
export function useAmountInput() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const { amount, error } = parseAmount(text);

  return {
    amount,
    error: error && isErrorVisible ? t(`common.amountErrors.${error}`) : null,
    showError: () => setIsErrorVisible(true),
    fieldProps: {
      value: text,
      onChangeText: (value: string) => {
        setText(value);
        setIsErrorVisible(false);
      },
      onBlur: () => setIsErrorVisible(text !== ''),
    },
  };
}
