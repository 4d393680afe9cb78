import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import {
  FormSelect,
  FormTextField,
  Skeleton,
  SkeletonBlock,
} from '../../common';
import { QueryContent } from '../../data';
import { useInstitutionsQuery } from '../hooks/usePayoutAccounts';

export interface PayoutAccountValues {
  institution: Schemas['Institution'] | '';
  accountNumber: string;
}

const MAX_NUMBER_LENGTH = 32;

/** Edits the `PayoutAccountValues` of the surrounding form. */
export function PayoutAccountFields() {
  const { t } = useTranslation();
  const institutions = useInstitutionsQuery();
  const selectedId = useWatch<PayoutAccountValues, 'institution'>({
    name: 'institution',
  });
  const kind =
    institutions.data?.find(({ id }) => id === selectedId)?.kind ?? 'bank';

  return (
    <QueryContent query={institutions} skeleton={<FieldsSkeleton />}>
      {(items) => (
        <>
          <FormSelect
            name="institution"
            label={t('profile.payout.institution')}
            options={items.map(({ id, name }) => ({ value: id, label: name }))}
          />
          <FormTextField
            name="accountNumber"
            label={t(`profile.payout.number.${kind}`)}
            hint={t('profile.payout.ownAccount')}
            inputMode={kind === 'bank' ? 'numeric' : 'tel'}
            autoComplete="off"
            maxLength={MAX_NUMBER_LENGTH}
          />
        </>
      )}
    </QueryContent>
  );
}

function FieldsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="35%" />
      <SkeletonBlock height={54} radius={12} />
      <SkeletonBlock width="35%" />
      <SkeletonBlock height={54} radius={12} />
    </Skeleton>
  );
}
