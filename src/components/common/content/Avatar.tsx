import User from 'lucide-react-native/icons/user';
import styled from 'styled-components/native';
import { getInitials } from '../../../utils';
import { Icon } from '../artwork/Icon';
import { Text } from '../text/Text';

interface AvatarProps {
  name?: string | null;
  /** Replaces the initials of `name`. */
  initials?: string | null;
  size?: number;
}

/** Decorative initials. Wrap it in a labelled Touchable to make it a control. */
export function Avatar({
  name,
  initials: givenInitials,
  size = 36,
}: AvatarProps) {
  const initials = givenInitials ?? getInitials(name ?? '');
  return (
    <Disc aria-hidden $size={size}>
      {initials === '' ? (
        <Icon icon={User} size={size / 2} color="accent" />
      ) : (
        <Text
          allowFontScaling={false}
          color="accent"
          weight="bold"
          style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      )}
    </Disc>
  );
}

const Disc = styled.View<{ $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme }) => theme.tones.accent.background};
`;
