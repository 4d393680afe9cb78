import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { useTheme, type ColorName } from '../../../theme';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

interface InlineLinkProps {
  onPress: () => void;
  children?: ReactNode;
}

/** A text-only action on its own line, such as "See all". */
export function TextLink({
  label,
  onPress,
  color = 'accent',
  isDisabled = false,
}: TextLinkProps) {
  const { touchTarget } = useTheme().sizes;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{
        justifyContent: 'center',
        minHeight: touchTarget,
        minWidth: touchTarget,
      }}
    >
      <Text
        variant="label"
        align="center"
        color={isDisabled ? 'textSecondary' : color}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A link inside a sentence. It inherits the size of the Text around it. */
export function InlineLink({ onPress, children }: InlineLinkProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      role="link"
      onPress={() => onPress()}
      style={{ color: colors.accent, textDecorationLine: 'underline' }}
    >
      {children}
    </NativeText>
  );
}
