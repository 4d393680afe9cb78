import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage, useOfflineReason } from '../../../hooks';
import { useServices, type Photo } from '../../../services';
import { Button, Notice, Row, Text } from '../../common';
import { useUploadPhotoMutation } from '../hooks/useApplication';
import { usePhotoCapture } from '../hooks/usePhotoCapture';
import { StepLayout } from './StepLayout';
import { Viewfinder } from './Viewfinder';

interface CaptureStepProps {
  step: 'idPhoto' | 'selfie';
  /** The server has stored a photo. `isUsable` is false while a retake is due. */
  onUploaded(isUsable: boolean): void;
  onContinue(): void;
}

export function CaptureStep({
  step,
  onUploaded,
  onContinue,
}: CaptureStepProps) {
  const { t } = useTranslation();
  const { PhotoCamera } = useServices().views;
  const isFocused = useIsFocused();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const {
    cameraRef,
    photo,
    isCapturing,
    hasFailed,
    capturePhoto,
    resetCapture,
    reportFailure,
  } = usePhotoCapture();
  const upload = useUploadPhotoMutation(
    step === 'selfie' ? 'selfie' : 'id_document'
  );

  const handleRetake = () => {
    upload.reset();
    resetCapture();
  };

  const uploadPhoto = (capturedPhoto: Photo) =>
    upload.mutate(capturedPhoto, {
      onSuccess: (result) => {
        onUploaded(result !== 'retake');
        if (result === 'retake') {
          resetCapture();
        } else if (result === 'accepted') {
          onContinue();
        }
      },
    });

  function renderActions() {
    if (hasFailed) {
      return <Button label={t('common.retry')} onPress={handleRetake} />;
    }
    if (photo === null) {
      const handleCapture = () => void capturePhoto().then(upload.reset);
      return (
        <Button
          label={t('onboarding.camera.capture')}
          icon={Camera}
          isLoading={isCapturing}
          onPress={handleCapture}
        />
      );
    }
    return (
      <Row align="flex-end" stacksOnLargeText>
        <Button
          flex={1}
          variant="secondary"
          label={t('onboarding.camera.retake')}
          isDisabled={upload.isPending}
          onPress={handleRetake}
        />
        <Button
          flex={2}
          label={
            upload.isSuccess ? t('common.continue') : t('onboarding.camera.use')
          }
          isLoading={upload.isPending}
          disabledReason={offlineReason}
          onPress={() => (upload.isSuccess ? onContinue() : uploadPhoto(photo))}
        />
      </Row>
    );
  }

  return (
    <StepLayout step={step} footer={renderActions()}>
      {hasFailed && (
        <Notice tone="danger" message={t('onboarding.camera.failed')} />
      )}
      {upload.isError && (
        <Notice tone="danger" message={getErrorMessage(upload.error)} />
      )}
      {upload.data === 'retake' && (
        <Notice tone="warning" message={t('errors.selfie_retake_required')} />
      )}
      {upload.data === 'review' && (
        <Notice tone="warning" message={t('onboarding.selfie.needsReview')} />
      )}
      <Viewfinder guide={step} hasGuide={photo === null}>
        {photo !== null && (
          <Image
            source={{ uri: photo.uri }}
            cachePolicy="none"
            accessibilityLabel={t('onboarding.camera.preview')}
            style={StyleSheet.absoluteFill}
          />
        )}
        {photo === null && !hasFailed && (
          <PhotoCamera
            ref={cameraRef}
            position={step === 'selfie' ? 'front' : 'back'}
            isActive={isFocused}
            style={StyleSheet.absoluteFill}
            onError={reportFailure}
          />
        )}
      </Viewfinder>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t(`onboarding.${step}.tip`)}
      </Text>
    </StepLayout>
  );
}
