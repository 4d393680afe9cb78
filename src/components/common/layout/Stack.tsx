import { View, type ViewProps, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { useTheme } from '../../../theme';

export interface StackProps extends ViewProps {
  /** In points. */
  gap?: number;
  padding?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  /** Becomes a column at large text sizes. */
  stacksOnLargeText?: boolean;
}

export function Stack({
  gap = 12,
  padding,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap, padding, flex, alignItems: align, justifyContent: justify },
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping = false,
  stacksOnLargeText = false,
  style,
  ...stackProps
}: RowProps) {
  const { isLargeText } = useTheme();
  if (stacksOnLargeText && isLargeText) {
    return <Stack {...stackProps} style={style} />;
  }
  return (
    <Stack
      {...stackProps}
      align={align}
      style={[
        { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' },
        style,
      ]}
    />
  );
}

/** `flex` for a child of a Row that stacks at large text, where it must not apply. */
export function useRowFlex(flex: number | undefined): ViewStyle {
  const { isLargeText } = useTheme();
  return isLargeText && flex !== undefined
    ? { flexGrow: flex, flexShrink: 1 }
    : { flex };
}

export const Divider = styled.View`
  align-self: stretch;
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
