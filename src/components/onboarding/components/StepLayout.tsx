import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import { Screen, SegmentedProgress, Stack, Text } from '../../common';
import { STEP_NAMES, type StepName } from '../utils/steps';
import { ProfileButton } from './ProfileButton';

interface StepLayoutProps {
  step: StepName;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({ step, footer, children }: StepLayoutProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  // Read once: `canGoBack` describes the top of the stack, not this entry.
  const [canGoBack] = useState(() => navigation.canGoBack());
  const stepIndex = STEP_NAMES.indexOf(step);
  const progress = t('onboarding.progress', {
    current: stepIndex + 1,
    total: STEP_NAMES.length,
  });

  return (
    <Screen
      title={canGoBack ? progress : t('onboarding.title')}
      onBack={canGoBack ? navigation.goBack : undefined}
      headerRight={canGoBack ? undefined : <ProfileButton />}
      subheader={
        <SegmentedProgress
          label={progress}
          segments={STEP_NAMES.map((_, index) =>
            index <= stepIndex ? 'accent' : null
          )}
        />
      }
      footer={footer}
    >
      {step !== 'pin' && (
        <Stack gap={4} style={{ marginVertical: 8 }}>
          <Text role="heading" variant="title">
            {t(`onboarding.${step}.title`)}
          </Text>
          <Text
            variant={isLargeText ? 'bodySmall' : 'body'}
            color="textSecondary"
          >
            {t(`onboarding.${step}.message`)}
          </Text>
        </Stack>
      )}
      {children}
    </Screen>
  );
}
