import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPhone, useDateFormatter } from '../../../utils';
import { SectionHeader } from '../../common';
import { CaseCard } from './CaseCard';
import { KycBadge } from './KycBadge';
import { PhotoPair } from './PhotoPair';

interface DuplicateSectionProps {
  applicant: Schemas['ReviewSubject'];
  duplicate: Schemas['ReviewSubject'];
}

export function DuplicateSection({
  applicant,
  duplicate,
}: DuplicateSectionProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const navigation = useNavigation();
  const { userId, personalData, status } = duplicate.application;
  const facts = [
    duplicate.phone && formatPhone(duplicate.phone),
    t('agent.review.born', { date: formatDate(personalData.birthDate) }),
  ];
  return (
    <>
      <SectionHeader title={t('agent.review.duplicate')} />
      <PhotoPair
        photos={[
          {
            label: t('agent.review.otherSelfie'),
            borrowerId: userId,
            photoId: duplicate.selfiePhotoId,
          },
          {
            label: t('agent.review.applicantSelfie'),
            borrowerId: applicant.application.userId,
            photoId: applicant.selfiePhotoId,
          },
        ]}
      />
      <CaseCard
        borrower={personalData}
        description={facts.filter(Boolean).join(' · ')}
        isSelected={false}
        onPress={() =>
          navigation.navigate('AgentBorrower', { borrowerId: userId })
        }
      >
        <KycBadge status={status} />
      </CaseCard>
    </>
  );
}
