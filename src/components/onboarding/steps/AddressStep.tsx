import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import {
  FormSelect,
  Notice,
  Select,
  Skeleton,
  SkeletonBlock,
  Stack,
  useRequiredField,
} from '../../common';
import { QueryContent } from '../../data';
import { FormStep } from '../components/FormStep';
import { useProvincesQuery } from '../hooks/useApplication';
import { ABROAD, type Draft } from '../utils/draft';
import type { StepProps } from '../utils/steps';

function convertToOption({ code, name }: Schemas['Locality']) {
  return { value: code, label: name };
}

export function AddressStep({ onContinue }: StepProps) {
  const provinces = useProvincesQuery();
  return (
    <FormStep
      step="address"
      isReady={provinces.data !== undefined}
      onContinue={onContinue}
    >
      <QueryContent query={provinces} skeleton={<AddressSkeleton />}>
        {(items) => <AddressFields provinces={items} />}
      </QueryContent>
    </FormStep>
  );
}

function AddressSkeleton() {
  const { radii, sizes } = useTheme();
  return (
    <Skeleton>
      <Stack gap={16}>
        {['province', 'locality'].map((field) => (
          <Stack key={field}>
            <SkeletonBlock width={96} />
            <SkeletonBlock height={sizes.button} radius={radii.control} />
          </Stack>
        ))}
      </Stack>
    </Skeleton>
  );
}

function AddressFields({ provinces }: { provinces: Schemas['Province'][] }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<Draft>();
  const province = useRequiredField('provinceCode');
  const localities =
    provinces.find(({ code }) => code === province.value)?.localities ?? [];

  const handleProvinceChange = (code: string) => {
    if (code !== province.value) {
      setValue('localityCode', '');
    }
    province.onChange(code);
  };

  return (
    <>
      <Select
        {...province}
        label={t('onboarding.address.province')}
        options={[
          ...provinces.map(convertToOption),
          { value: ABROAD, label: t('onboarding.address.abroad') },
        ]}
        onChange={handleProvinceChange}
      />
      {province.value === ABROAD ? (
        <Notice
          tone="warning"
          message={t('onboarding.reasons.resides_abroad')}
        />
      ) : (
        <FormSelect
          name="localityCode"
          label={t('onboarding.address.locality')}
          options={localities.map(convertToOption)}
          isDisabled={localities.length === 0}
        />
      )}
    </>
  );
}
