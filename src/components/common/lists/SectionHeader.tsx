import { useTheme } from '../../../theme';
import { TextLink } from '../buttons/TextLink';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionHeader({
  title,
  actionLabel,
  onAction,
}: SectionHeaderProps) {
  const { isLargeText } = useTheme();
  return (
    <Row
      justify="space-between"
      isWrapping={isLargeText}
      style={{ rowGap: 0, minHeight: 44, marginBottom: -8 }}
    >
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {!!actionLabel && onAction && (
        <TextLink label={actionLabel} onPress={onAction} />
      )}
    </Row>
  );
}
