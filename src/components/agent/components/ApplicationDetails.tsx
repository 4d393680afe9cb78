import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, formatPhone, useDateFormatter } from '../../../utils';
import { DetailRow, ListCard, SectionHeader } from '../../common';

interface ApplicationDetailsProps {
  subject: Schemas['ReviewSubject'];
}

export function ApplicationDetails({ subject }: ApplicationDetailsProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useDateFormatter();
  const { application, phone } = subject;
  const data = application.personalData;
  const rows = [
    ['name', data.fullName],
    ['phone', phone && formatPhone(phone)],
    ['birthDate', formatDate(data.birthDate)],
    ['id', t(`onboarding.idTypes.${data.idType}.name`)],
    ['idNumber', data.idNumberMasked],
    [
      'residence',
      data.localityName
        ? `${data.localityName}, ${data.provinceName}`
        : t('agent.review.reasons.resides_abroad'),
    ],
    [
      'location',
      data.location
        ? `${data.location.latitude.toFixed(2)}, ${data.location.longitude.toFixed(2)}`
        : t('agent.flags.location_declined'),
    ],
    ['income', formatPeso(data.monthlyIncome)],
    ['employer', data.employer],
    ['grade', application.grade],
    ['suggestedLimit', formatPeso(application.suggestedLimit)],
    ['submitted', formatDateTime(application.submittedAt)],
  ] as const;

  return (
    <>
      <SectionHeader title={t('agent.review.details')} />
      <ListCard hasDividers={false}>
        {rows.map(([name, value]) =>
          value ? (
            <DetailRow
              key={name}
              label={t(`agent.review.fields.${name}`)}
              value={value}
            />
          ) : null
        )}
      </ListCard>
    </>
  );
}
