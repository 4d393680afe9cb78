import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { getBusinessDate } from '../../../utils';
import {
  ChipRow,
  DateField,
  Field,
  FormTextField,
  Notice,
  useRequiredField,
} from '../../common';
import { FormStep } from '../components/FormStep';
import type { StepProps } from '../utils/steps';

const CITIZENSHIPS = ['filipino', 'other'] as const;
const MIN_BIRTH_DATE = '1900-01-01';
const INITIAL_BIRTH_DATE = '1995-01-01';
const MAX_NAME_LENGTH = 100;

export function PersonalStep({ onContinue }: StepProps) {
  const { t } = useTranslation();
  return (
    <FormStep
      step="personal"
      buildCheck={({ fullName }) => ({ fullName })}
      onContinue={onContinue}
    >
      <FormTextField
        name="fullName"
        label={t('onboarding.personal.fullName')}
        hint={t('onboarding.personal.fullNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <BirthDateField />
      <CitizenshipField />
    </FormStep>
  );
}

function BirthDateField() {
  const { t } = useTranslation();
  const [today] = useState(() => getBusinessDate(Date.now()));
  return (
    <DateField
      {...useRequiredField('birthDate')}
      label={t('onboarding.personal.birthDate')}
      minimumDate={MIN_BIRTH_DATE}
      maximumDate={today}
      initialDate={INITIAL_BIRTH_DATE}
    />
  );
}

function CitizenshipField() {
  const { t } = useTranslation();
  const { value, onChange, error } =
    useRequiredField<Schemas['Citizenship']>('citizenship');
  const label = t('onboarding.personal.citizenship');
  return (
    <>
      <Field label={label} error={error}>
        <ChipRow
          layout="wrap"
          label={label}
          options={CITIZENSHIPS.map((option) => ({
            value: option,
            label: t(`onboarding.citizenships.${option}`),
          }))}
          value={value || null}
          onChange={onChange}
        />
      </Field>
      {value === 'other' && (
        <Notice tone="warning" message={t('onboarding.reasons.not_filipino')} />
      )}
    </>
  );
}
