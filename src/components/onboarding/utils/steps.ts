import type { Draft } from './draft';

export const STEP_NAMES = [
  'personal',
  'address',
  'income',
  'id',
  'idPhoto',
  'selfie',
  'location',
  'payout',
  'review',
  'pin',
] as const;

export type StepName = (typeof STEP_NAMES)[number];

export interface StepProps {
  draft: Draft;
  onContinue(): void;
  onEdit(step: StepName): void;
}

/** The step that holds each field that the server can name in an error. */
export const STEPS_BY_FIELD: Partial<Record<string, StepName>> = {
  fullName: 'personal',
  birthDate: 'personal',
  localityCode: 'address',
  monthlyIncome: 'income',
  employer: 'income',
  idNumber: 'id',
  idPhoto: 'idPhoto',
  selfie: 'selfie',
  location: 'location',
  accountNumber: 'payout',
};
