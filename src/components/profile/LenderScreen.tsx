import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { Notice, Screen } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { FactList } from './components/FactList';
import { FactListSkeleton } from './components/FactListSkeleton';
import { useLenderQuery } from './hooks/useLegal';

const FIELDS = [
  'corporateName',
  'secRegistrationNumber',
  'certificateOfAuthorityNumber',
  'address',
  'supportEmail',
] as const;

export function LenderScreen({ navigation }: ScreenProps<'Lender'>) {
  const { t } = useTranslation();
  const lender = useLenderQuery();
  const refresh = useRefresh(lender);
  return (
    <Screen
      title={t('profile.lender.title')}
      onBack={navigation.goBack}
      {...refresh}
    >
      <OfflineNotice query={lender} />
      <QueryContent
        query={lender}
        skeleton={<FactListSkeleton rowCount={FIELDS.length} />}
      >
        {(data) => (
          <>
            <FactList
              facts={FIELDS.map((field) => ({
                label: t(`profile.lender.fields.${field}`),
                value: data[field],
              }))}
            />
            <Notice message={t('profile.lender.advice')} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
