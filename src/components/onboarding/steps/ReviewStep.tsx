import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { formatPesoShort, parseAmount, useDateFormatter } from '../../../utils';
import { Button, Icon, ListCard, ListRow, Notice, Text } from '../../common';
import { useInstitutionsQuery } from '../../profile';
import { StepLayout } from '../components/StepLayout';
import { useProvincesQuery } from '../hooks/useApplication';
import type { StepProps } from '../utils/steps';

export function ReviewStep({ draft, onContinue, onEdit }: StepProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const province = useProvincesQuery().data?.find(
    ({ code }) => code === draft.provinceCode
  );
  const institution = useInstitutionsQuery().data?.find(
    ({ id }) => id === draft.institution
  );
  const locality = province?.localities.find(
    ({ code }) => code === draft.localityCode
  );
  const income = parseAmount(draft.monthlyIncome).amount;

  // Leaving an edit with Back can empty a field, which leaves its row without a title.
  const rows = [
    {
      step: 'personal',
      icon: UserRound,
      title: draft.fullName.trim(),
      subtitle: `${formatDate(draft.birthDate)} · ${t(`onboarding.citizenships.${draft.citizenship || 'other'}`)}`,
    },
    {
      step: 'address',
      icon: House,
      title: province ? locality?.name : t('onboarding.address.abroad'),
      subtitle: province?.name,
    },
    {
      step: 'income',
      icon: BriefcaseBusiness,
      title:
        income &&
        t('onboarding.review.income', { amount: formatPesoShort(income) }),
      subtitle: draft.employer,
    },
    {
      step: 'id',
      icon: IdCard,
      title: draft.idNumber.trim(),
      subtitle: draft.idType && t(`onboarding.idTypes.${draft.idType}.name`),
    },
    {
      step: 'payout',
      icon: Landmark,
      title: draft.accountNumber.trim(),
      subtitle: institution?.name,
    },
  ] as const;
  const isComplete = rows.every(({ title }) => !!title);

  return (
    <StepLayout
      step="review"
      footer={
        <Button
          label={t('onboarding.review.confirm')}
          disabledReason={isComplete ? null : t('onboarding.review.incomplete')}
          onPress={onContinue}
        />
      }
    >
      <ListCard>
        {rows.map(({ step, icon, title, subtitle }) => (
          <ListRow
            key={step}
            icon={icon}
            title={title || t('errors.field_required')}
            titleColor={title ? 'text' : 'danger'}
            subtitle={subtitle}
            accessory={<Icon icon={Pencil} size={18} color="accent" />}
            onPress={() => onEdit(step)}
          />
        ))}
      </ListCard>
      {draft.location === null && (
        <Notice message={t('onboarding.review.noLocation')} />
      )}
      <Text variant="bodySmall" color="textSecondary">
        {t('onboarding.review.consent')}
      </Text>
    </StepLayout>
  );
}
