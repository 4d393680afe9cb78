import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import { useOpenTab, type ScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import { formatPeso, formatPhone, useDateFormatter } from '../../utils';
import { Notice, Screen } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { FactList } from './components/FactList';
import { FactListSkeleton } from './components/FactListSkeleton';
import { useProfileQuery } from './hooks/useProfile';

export function PersonalDetailsScreen({
  navigation,
}: ScreenProps<'PersonalDetails'>) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const openTab = useOpenTab();
  const profile = useProfileQuery();
  const refresh = useRefresh(profile);

  const listFacts = (data: Schemas['PersonalData']) => [
    { label: t('onboarding.personal.fullName'), value: data.fullName },
    {
      label: t('onboarding.personal.birthDate'),
      value: formatDate(data.birthDate),
    },
    {
      label: t('onboarding.personal.citizenship'),
      value: t(`onboarding.citizenships.${data.citizenship}`),
    },
    {
      label: t('profile.details.residence'),
      value: data.localityName
        ? `${data.localityName}, ${data.provinceName}`
        : t('onboarding.address.abroad'),
    },
    {
      label: t(`onboarding.idTypes.${data.idType}.name`),
      value: data.idNumberMasked,
    },
    {
      label: t('onboarding.income.amount'),
      value: formatPeso(data.monthlyIncome),
    },
    {
      label: t(`onboarding.income.sources.${data.incomeSource}.employer`),
      value: data.employer,
    },
  ];

  return (
    <Screen
      title={t('profile.details.title')}
      onBack={navigation.goBack}
      {...refresh}
    >
      <OfflineNotice query={profile} />
      <QueryContent
        query={profile}
        skeleton={<FactListSkeleton rowCount={8} />}
      >
        {({ phone, personalData }) => (
          <>
            <FactList
              facts={[
                {
                  label: t('profile.details.phone'),
                  value: formatPhone(phone),
                },
                ...(personalData ? listFacts(personalData) : []),
              ]}
            />
            <Notice
              message={t('profile.details.correction')}
              actionLabel={t('profile.chat')}
              onAction={() => openTab('Chat')}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
