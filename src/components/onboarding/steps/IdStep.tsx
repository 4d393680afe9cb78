import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { FormSelect, FormTextField, Notice } from '../../common';
import { FormStep } from '../components/FormStep';
import type { Draft } from '../utils/draft';
import type { StepProps } from '../utils/steps';

const ID_TYPES: Schemas['IdType'][] = [
  'philsys',
  'drivers_license',
  'passport',
  'umid',
  'sss',
  'prc',
  'postal',
  'voters',
];
const NUMERIC_ID_TYPES: Draft['idType'][] = ['philsys', 'umid', 'sss'];
const MAX_NUMBER_LENGTH = 40;

function buildCheck({ idType, idNumber }: Draft): Schemas['FieldCheck'] {
  return idType === '' ? {} : { id: { idType, idNumber } };
}

export function IdStep({ draft: { idType }, onContinue }: StepProps) {
  const { t } = useTranslation();
  return (
    <FormStep step="id" buildCheck={buildCheck} onContinue={onContinue}>
      <FormSelect
        name="idType"
        label={t('onboarding.id.type')}
        options={ID_TYPES.map((value) => ({
          value,
          label: t(`onboarding.idTypes.${value}.name`),
        }))}
      />
      <FormTextField
        name="idNumber"
        label={t('onboarding.id.number')}
        hint={
          idType === '' ? undefined : t(`onboarding.idTypes.${idType}.hint`)
        }
        inputMode={NUMERIC_ID_TYPES.includes(idType) ? 'numeric' : 'text'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NUMBER_LENGTH}
      />
      <Notice icon={LockKeyhole} message={t('onboarding.id.encrypted')} />
    </FormStep>
  );
}
