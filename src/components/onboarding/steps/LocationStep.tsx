import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks';
import { useServices, type Coordinates } from '../../../services';
import { Button, Notice } from '../../common';
import { StepIllustration } from '../components/StepIllustration';
import { StepLayout } from '../components/StepLayout';
import { useDraftStore } from '../hooks/useDraft';
import type { StepProps } from '../utils/steps';

export function LocationStep({ onContinue }: StepProps) {
  const { t } = useTranslation();
  const { location } = useServices();
  const permission = usePermission('location');
  const { updateDraft } = useDraftStore();
  const readLocation = useMutation({
    mutationFn: async () =>
      (await permission.requestPermission()) === 'granted'
        ? location.getCoordinates()
        : null,
  });
  const hasNoFix = readLocation.isError || readLocation.data === null;
  const isRefused =
    permission.status === 'blocked' ||
    (permission.wasRefused && permission.status === 'denied');
  const problem = isRefused ? 'refused' : 'noFix';

  const finishStep = (coordinates: Coordinates | null) => {
    updateDraft({ location: coordinates });
    onContinue();
  };

  const handleShare = () =>
    readLocation.mutate(undefined, {
      onSuccess: (coordinates) => coordinates && finishStep(coordinates),
    });

  return (
    <StepLayout
      step="location"
      footer={
        <>
          {permission.status === 'blocked' ? (
            <Button
              label={t('profile.openSettings')}
              onPress={permission.openSettings}
            />
          ) : (
            <Button
              label={t('onboarding.location.share')}
              isLoading={readLocation.isPending}
              onPress={handleShare}
            />
          )}
          <Button
            variant="ghost"
            label={t('onboarding.location.skip')}
            isDisabled={readLocation.isPending}
            onPress={() => finishStep(null)}
          />
        </>
      }
    >
      {isRefused || hasNoFix ? (
        <Notice
          tone="warning"
          title={t(`onboarding.location.${problem}`)}
          message={t('onboarding.location.fallback')}
        />
      ) : (
        <Notice icon={MapPin} message={t('onboarding.location.notice')} />
      )}
      <StepIllustration name="location" />
    </StepLayout>
  );
}
