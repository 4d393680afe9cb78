import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { parseAmount } from '../../../utils';
import {
  AmountField,
  ChipRow,
  FormTextField,
  useRequiredField,
} from '../../common';
import { FormStep } from '../components/FormStep';
import type { StepProps } from '../utils/steps';

const INCOME_SOURCES = ['employed', 'self_employed', 'other'] as const;
const MAX_EMPLOYER_LENGTH = 100;

export function IncomeStep({ onContinue }: StepProps) {
  return (
    <FormStep step="income" onContinue={onContinue}>
      <IncomeFields />
    </FormStep>
  );
}

function IncomeFields() {
  const { t } = useTranslation();
  const sourceField = useRequiredField<Schemas['IncomeSource']>('incomeSource');
  const source = sourceField.value || 'employed';
  const { onChange, ...amountField } = useRequiredField(
    'monthlyIncome',
    (text) => {
      const { error } = parseAmount(text);
      return error && t(`common.amountErrors.${error}`);
    }
  );

  return (
    <>
      <ChipRow
        layout="wrap"
        label={t('onboarding.income.source')}
        options={INCOME_SOURCES.map((value) => ({
          value,
          label: t(`onboarding.income.sources.${value}.name`),
        }))}
        value={source}
        onChange={sourceField.onChange}
      />
      <AmountField
        {...amountField}
        label={t('onboarding.income.amount')}
        hint={t('onboarding.income.amountHint')}
        onChangeText={onChange}
      />
      <FormTextField
        name="employer"
        label={t(`onboarding.income.sources.${source}.employer`)}
        autoCapitalize="words"
        maxLength={MAX_EMPLOYER_LENGTH}
      />
    </>
  );
}
