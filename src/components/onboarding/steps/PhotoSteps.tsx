import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks';
import { Button, Notice, Row } from '../../common';
import { CameraPermissionStep } from '../components/CameraPermissionStep';
import { CaptureStep } from '../components/CaptureStep';
import { StepIllustration } from '../components/StepIllustration';
import { StepLayout } from '../components/StepLayout';
import { useDraftStore } from '../hooks/useDraft';
import type { StepProps } from '../utils/steps';

const DRAFT_FLAGS = { idPhoto: 'hasIdPhoto', selfie: 'hasSelfie' } as const;

export function IdPhotoStep(props: StepProps) {
  return <PhotoStep {...props} step="idPhoto" />;
}

export function SelfieStep(props: StepProps) {
  return <PhotoStep {...props} step="selfie" />;
}

function PhotoStep({
  step,
  draft,
  onContinue,
}: StepProps & { step: keyof typeof DRAFT_FLAGS }) {
  const { t } = useTranslation();
  const permission = usePermission('camera');
  const { updateDraft } = useDraftStore();
  const flag = DRAFT_FLAGS[step];
  const [needsPhoto, setNeedsPhoto] = useState(!draft[flag]);

  if (!needsPhoto) {
    return (
      <StepLayout
        step={step}
        footer={
          <Row stacksOnLargeText>
            <Button
              flex={1}
              variant="secondary"
              label={t('onboarding.camera.retake')}
              onPress={() => setNeedsPhoto(true)}
            />
            <Button
              flex={2}
              label={t('common.continue')}
              onPress={onContinue}
            />
          </Row>
        }
      >
        <Notice tone="success" message={t('onboarding.camera.saved')} />
        <StepIllustration name={step === 'selfie' ? 'selfie' : 'idCard'} />
      </StepLayout>
    );
  }
  if (permission.status !== 'granted') {
    return <CameraPermissionStep step={step} permission={permission} />;
  }
  return (
    <CaptureStep
      step={step}
      onUploaded={(isUsable) => updateDraft({ [flag]: isUsable })}
      onContinue={onContinue}
    />
  );
}
