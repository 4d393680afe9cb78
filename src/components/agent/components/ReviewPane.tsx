import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useRefresh } from '../../../hooks';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import {
  Badge,
  Button,
  Notice,
  Row,
  Screen,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
} from '../../common';
import { OfflineNotice, QueryContent } from '../../data';
import { useReviewQuery } from '../hooks/useBorrowerQueries';
import { ApplicationDetails } from './ApplicationDetails';
import { ApproveSheet } from './ApproveSheet';
import { DuplicateSection } from './DuplicateSection';
import { MoveAccountSheet } from './MoveAccountSheet';
import { OverviewButton } from './OverviewButton';
import { PhotoPair } from './PhotoPair';
import { RejectSheet } from './RejectSheet';

interface ReviewPaneProps {
  borrowerId: string;
  /** Absent when the pane is beside the queue and the summary. */
  onBack?: () => void;
}

function OutcomeNotice({ applicant }: { applicant: Schemas['ReviewSubject'] }) {
  const { t } = useTranslation();
  const { creditLimit, rejectionNote, status } = applicant.application;
  if (creditLimit) {
    return (
      <Notice
        tone="success"
        message={t('agent.review.approved', { limit: formatPeso(creditLimit) })}
      />
    );
  }
  if (!applicant.phone) {
    return <Notice tone="success" message={t('agent.move.done')} />;
  }
  return (
    status === 'rejected' && (
      <Notice
        tone="warning"
        title={t('agent.kycStatus.rejected')}
        message={rejectionNote ?? undefined}
      />
    )
  );
}

export function ReviewPane({ borrowerId, onBack }: ReviewPaneProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const review = useReviewQuery(borrowerId);
  const refresh = useRefresh(review);
  const [openSheet, setOpenSheet] = useState<
    'approve' | 'reject' | 'move' | null
  >(null);

  const isInReview = review.data?.applicant.application.status === 'review';
  // An ID has one limit, so the alternative to rejecting its duplicate is a move.
  const existing = review.data?.duplicates.find(
    ({ application }) => application.status === 'approved'
  );
  const acceptance = existing ? 'move' : 'approve';
  const getSheetProps = (name: typeof openSheet) => ({
    isVisible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });
  const skeleton = (
    <>
      <Skeleton>
        <SkeletonBlock width={96} height={24} radius={12} />
        <Row justify="space-between" gap={0}>
          <SkeletonBlock width="48%" height={168} radius={16} />
          <SkeletonBlock width="48%" height={168} radius={16} />
        </Row>
      </Skeleton>
      <SkeletonList />
    </>
  );

  return (
    <Screen
      isWide={!onBack}
      title={t('agent.review.title')}
      onBack={onBack}
      headerRight={onBack && <OverviewButton borrowerId={borrowerId} />}
      footer={
        isInReview && (
          <Row stacksOnLargeText>
            <Button
              flex={1}
              variant="danger"
              label={t('agent.reject.action')}
              isDisabled={!isOnline}
              onPress={() => setOpenSheet('reject')}
            />
            <Button
              flex={1.5}
              label={t(`agent.${acceptance}.action`)}
              isDisabled={!isOnline}
              onPress={() => setOpenSheet(acceptance)}
            />
          </Row>
        )
      }
      {...refresh}
    >
      {onBack && <OfflineNotice query={review} />}
      <QueryContent query={review} skeleton={skeleton}>
        {({ applicant, duplicates }) => (
          <>
            <OutcomeNotice applicant={applicant} />
            <Row gap={6} isWrapping>
              {applicant.application.reasons.map((reason) => (
                <Badge
                  key={reason}
                  tone="warning"
                  label={t(`agent.review.reasons.${reason}`)}
                />
              ))}
            </Row>
            <PhotoPair
              photos={[
                {
                  label: t('agent.review.idPhoto'),
                  borrowerId,
                  photoId: applicant.idPhotoId,
                },
                {
                  label: t('agent.review.selfie'),
                  borrowerId,
                  photoId: applicant.selfiePhotoId,
                },
              ]}
            />
            {duplicates.map((duplicate) => (
              <DuplicateSection
                key={duplicate.application.userId}
                applicant={applicant}
                duplicate={duplicate}
              />
            ))}
            <ApplicationDetails subject={applicant} />
            <ApproveSheet
              application={applicant.application}
              {...getSheetProps('approve')}
            />
            <RejectSheet borrowerId={borrowerId} {...getSheetProps('reject')} />
            {existing && (
              <MoveAccountSheet
                applicant={applicant}
                existing={existing}
                {...getSheetProps('move')}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
