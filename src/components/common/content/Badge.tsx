import styled from 'styled-components/native';
import { getToneColorName, type Tone } from '../../../theme';
import { Icon, type IconComponent } from '../artwork/Icon';
import { Text } from '../text/Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Equal-width digits, so that a running timer keeps its width. */
  isTabular?: boolean;
}

export function Badge({ label, tone = 'accent', icon, isTabular }: BadgeProps) {
  const color = getToneColorName(tone);
  return (
    <Container>
      <Pill $tone={tone}>
        {icon && <Icon icon={icon} size={13} color={color} />}
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          isTabular={isTabular}
        >
          {label}
        </Text>
      </Pill>
    </Container>
  );
}

// Keeps the pill at its content's width when a column stretches its children.
const Container = styled.View`
  flex-direction: row;
  flex-shrink: 1;
  max-width: 100%;
`;

const Pill = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 14px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].background};
`;
