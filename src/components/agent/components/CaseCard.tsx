import type { ReactNode } from 'react';
import { useTheme } from '../../../theme';
import { Avatar, Card, Row, Stack, Text } from '../../common';
import { useBorrowerName } from '../hooks/useBorrowerName';

interface CaseCardProps {
  borrower: { fullName?: string | null; phone?: string | null };
  description: string;
  isSelected: boolean;
  onPress: () => void;
  /** Badges, under the description. */
  children: ReactNode;
}

export function CaseCard({
  borrower,
  description,
  isSelected,
  onPress,
  children,
}: CaseCardProps) {
  const { isLargeText } = useTheme();
  const getName = useBorrowerName();
  return (
    <Card padding={14} isSelected={isSelected} onPress={onPress}>
      <Row align="flex-start">
        {!isLargeText && <Avatar name={borrower.fullName} size={40} />}
        <Stack flex={1} gap={0}>
          <Text variant="bodyStrong">{getName(borrower)}</Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {description}
          </Text>
          <Row gap={6} isWrapping style={{ marginTop: 8 }}>
            {children}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
