import type { Coordinates } from '../../../services';
import type { Schemas } from '../../../types';

/** The province picker's last choice. */
export const ABROAD = 'abroad';

/** What the applicant has entered so far. It never holds the PIN or a photo. */
export interface Draft {
  fullName: string;
  birthDate: string;
  citizenship: Schemas['Citizenship'] | '';
  provinceCode: string;
  localityCode: string;
  incomeSource: Schemas['IncomeSource'];
  monthlyIncome: string;
  employer: string;
  idType: Schemas['IdType'] | '';
  idNumber: string;
  hasIdPhoto: boolean;
  hasSelfie: boolean;
  location: Coordinates | null;
  institution: Schemas['Institution'] | '';
  accountNumber: string;
}

export const EMPTY_DRAFT: Draft = {
  fullName: '',
  birthDate: '',
  citizenship: '',
  provinceCode: '',
  localityCode: '',
  incomeSource: 'employed',
  monthlyIncome: '',
  employer: '',
  idType: '',
  idNumber: '',
  hasIdPhoto: false,
  hasSelfie: false,
  location: null,
  institution: '',
  accountNumber: '',
};

/** Refills the form from a refused application. Masked numbers are typed again. */
export function restoreDraft(data: Schemas['PersonalData']): Draft {
  return {
    ...EMPTY_DRAFT,
    fullName: data.fullName,
    birthDate: data.birthDate,
    citizenship: data.citizenship,
    provinceCode: data.provinceCode ?? ABROAD,
    localityCode: data.localityCode ?? '',
    incomeSource: data.incomeSource,
    monthlyIncome: data.monthlyIncome,
    employer: data.employer,
    idType: data.idType,
    hasIdPhoto: true,
    hasSelfie: true,
  };
}

export function buildApplication(
  draft: Draft,
  pin: string
): Schemas['ApplicationRequest'] {
  const { citizenship, idType, institution } = draft;
  if (citizenship === '' || idType === '' || institution === '') {
    throw new Error('draft has no citizenship, idType or institution');
  }
  return {
    fullName: draft.fullName,
    birthDate: draft.birthDate,
    citizenship,
    localityCode: draft.provinceCode === ABROAD ? null : draft.localityCode,
    incomeSource: draft.incomeSource,
    monthlyIncome: draft.monthlyIncome,
    employer: draft.employer,
    idType,
    idNumber: draft.idNumber,
    location: draft.location,
    payoutAccount: { institution, accountNumber: draft.accountNumber },
    pin,
  };
}
