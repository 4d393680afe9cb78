import type { Schemas } from '../../../types';
import { PayoutAccountFields, useInstitutionsQuery } from '../../profile';
import { FormStep } from '../components/FormStep';
import type { Draft } from '../utils/draft';
import type { StepProps } from '../utils/steps';

function buildCheck({
  institution,
  accountNumber,
}: Draft): Schemas['FieldCheck'] {
  return institution === ''
    ? {}
    : { payoutAccount: { institution, accountNumber } };
}

export function PayoutStep({ onContinue }: StepProps) {
  const institutions = useInstitutionsQuery();
  return (
    <FormStep
      step="payout"
      isReady={institutions.data !== undefined}
      buildCheck={buildCheck}
      onContinue={onContinue}
    >
      <PayoutAccountFields />
    </FormStep>
  );
}
