import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useTheme } from '../../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { Row } from './Stack';

export interface ScreenHeaderProps {
  title?: string;
  /** With it, a back button and a compact title. Without it, a tab's large title. */
  onBack?: () => void;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  headerRight,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Header>
      {/* At large text, icons stay beside the title and only a wider `headerRight` wraps. */}
      <Row
        gap={0}
        style={{
          flexGrow: 1,
          flexShrink: 1,
          flexBasis: isLargeText ? '62%' : 'auto',
        }}
      >
        {onBack && (
          <BackSlot>
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={onBack}
            />
          </BackSlot>
        )}
        {!!title && (
          <Text
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={isLargeText ? 2 : 3}
          >
            {title}
          </Text>
        )}
      </Row>
      {headerRight && (
        <Row gap={4} style={{ maxWidth: isLargeText ? '100%' : '60%' }}>
          {headerRight}
        </Row>
      )}
    </Header>
  );
}

const Header = styled.View`
  flex-direction: row;
  align-items: center;
  flex-wrap: ${({ theme }) => (theme.isLargeText ? 'wrap' : 'nowrap')};
  gap: 4px 12px;
  min-height: 60px;
  padding: 8px ${({ theme }) => theme.spacing.screen}px;
`;

const BackSlot = styled.View`
  margin-left: -12px;
`;
