import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../../services';
import { Button } from '../buttons/Button';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';

interface CopyFieldProps {
  label: string;
  value: string;
  /** Shown instead of `value`, such as a reference in groups of four. */
  displayValue?: string;
}

const CONFIRMATION_DURATION_MS = 2000;
/** Below it, the button fits beside the value only without its icon. */
const NARROW_WIDTH = 360;

export function CopyField({ label, value, displayValue }: CopyFieldProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const icon = isCopied ? Check : Copy;
  useAnnouncement(isCopied ? t('common.copied') : null);

  useEffect(() => {
    if (!isCopied) {
      return;
    }
    const timer = setTimeout(
      () => setIsCopied(false),
      CONFIRMATION_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [isCopied]);

  const handleCopy = () => {
    clipboard.copyText(value);
    setIsCopied(true);
  };

  return (
    <Container>
      <Stack gap={2} style={{ flexGrow: 1, flexShrink: 1 }}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="heading" weight="bold" isTabular selectable>
          {displayValue ?? value}
        </Text>
      </Stack>
      <Button
        size="small"
        variant="tonal"
        icon={isNarrow ? undefined : icon}
        label={isCopied ? t('common.copied') : t('common.copy')}
        onPress={handleCopy}
      />
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-self: stretch;
  align-items: center;
  gap: 8px;
  padding: 10px 10px 10px 16px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
