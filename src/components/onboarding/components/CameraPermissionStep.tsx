import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import type { usePermission } from '../../../hooks';
import { useOpenTab } from '../../../navigation';
import { Button, Notice } from '../../common';
import { StepIllustration } from './StepIllustration';
import { StepLayout } from './StepLayout';

interface CameraPermissionStepProps {
  step: 'idPhoto' | 'selfie';
  permission: ReturnType<typeof usePermission>;
}

/** Says why the camera is needed before the system asks, and what to do after a refusal. */
export function CameraPermissionStep({
  step,
  permission,
}: CameraPermissionStepProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { status, wasRefused, requestPermission, openSettings } = permission;
  const isRefused = wasRefused || status === 'blocked';

  function renderAction() {
    switch (status) {
      case 'blocked':
        return (
          <Button label={t('profile.openSettings')} onPress={openSettings} />
        );
      case 'unavailable':
        return (
          <Button label={t('profile.chat')} onPress={() => openTab('Chat')} />
        );
      default:
        return (
          <Button
            label={t('onboarding.camera.allow')}
            isDisabled={status === null}
            onPress={() => void requestPermission()}
          />
        );
    }
  }

  return (
    <StepLayout step={step} footer={renderAction()}>
      {status === 'unavailable' ? (
        <Notice tone="danger" message={t('onboarding.camera.unavailable')} />
      ) : (
        <Notice
          icon={Camera}
          tone={isRefused ? 'warning' : 'info'}
          title={isRefused ? t('onboarding.camera.refused') : undefined}
          message={t('onboarding.camera.notice')}
        />
      )}
      <StepIllustration name={step === 'selfie' ? 'selfie' : 'idCard'} />
    </StepLayout>
  );
}
