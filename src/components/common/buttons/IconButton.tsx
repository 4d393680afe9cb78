import styled from 'styled-components/native';
import { useTheme, type ColorName } from '../../../theme';
import { Icon, type IconComponent } from '../artwork/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. With `hasDot`, say what is new. */
  label: string;
  onPress: () => void;
  /** `overlay` is for use over a camera preview or a photo. */
  variant?: 'plain' | 'filled' | 'raised' | 'overlay';
  color?: ColorName;
  hasDot?: boolean;
  isDisabled?: boolean;
}

const VARIANT_COLORS = {
  plain: ['transparent', 'text'],
  filled: ['accent', 'onAccent'],
  raised: ['surfaceRaised', 'text'],
  overlay: ['scrim', 'onDark'],
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  hasDot = false,
  isDisabled = false,
}: IconButtonProps) {
  const { colors, radii, sizes } = useTheme();
  const [background, foreground] = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.pill,
        backgroundColor: colors[background],
        opacity: isDisabled ? 0.4 : 1,
      }}
    >
      <Icon icon={icon} size={24} color={color ?? foreground} />
      {hasDot && <UnreadDot />}
    </Touchable>
  );
}

const UnreadDot = styled.View`
  position: absolute;
  top: 8px;
  right: 9px;
  width: 12px;
  height: 12px;
  border-radius: 6px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.background};
  background-color: ${({ theme }) => theme.colors.danger};
`;
