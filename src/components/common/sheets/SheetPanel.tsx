import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { ThemeProvider } from 'styled-components/native';
import { createPinnedTheme, useTheme } from '../../../theme';
import { IconButton } from '../buttons/IconButton';
import { HAS_NATIVE_DRIVER } from '../hooks/useReducedMotion';
import { SCROLL_TAB_INDEX } from '../layout/scrolling';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';

export interface SheetPanelProps {
  title: string;
  /** Centred under the title. */
  message?: string;
  onClose: () => void;
  /** False ignores the backdrop, a drag and Android back, as during a request. */
  isDismissible?: boolean;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

const DISMISS_DISTANCE = 80;
const EXIT_DELAY_MS = 250;

export function SheetPanel({
  title,
  message,
  onClose,
  isDismissible = true,
  footer,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { colors, radii, sizes, spacing } = theme;
  const pinnedTheme = useMemo(() => createPinnedTheme(theme), [theme]);
  const insets = useSafeAreaInsets();
  const [dragOffset] = useState(() => new Animated.Value(0));

  const drag = usePanGesture({
    enabled: isDismissible,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) =>
      dragOffset.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY, canceled }) => {
      const isDismissed = !canceled && translationY > DISMISS_DISTANCE;
      if (isDismissed) {
        onClose();
      }
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: 200,
        // A closing sheet slides out from where it was released.
        delay: isDismissed ? EXIT_DELAY_MS : 0,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start();
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={isDismissible ? onClose : undefined}
      style={{
        alignSelf: 'center',
        flexShrink: 1,
        width: '100%',
        maxWidth: sizes.contentMaxWidth,
        marginTop: insets.top + spacing.md,
        paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.xl),
        borderTopLeftRadius: radii.hero,
        borderTopRightRadius: radii.hero,
        backgroundColor: colors.sheet,
        transform: [{ translateY: dragOffset }],
      }}
    >
      <GestureDetector gesture={drag}>
        <View style={{ paddingHorizontal: 52, paddingBottom: spacing.xs }}>
          <Handle />
          <Text role="heading" variant="heading" weight="bold" align="center">
            {title}
          </Text>
        </View>
      </GestureDetector>
      <CloseSlot>
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('common.close')}
          isDisabled={!isDismissible}
          onPress={onClose}
        />
      </CloseSlot>
      <ScrollView
        tabIndex={SCROLL_TAB_INDEX}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0 }}
        contentContainerStyle={{
          gap: spacing.md,
          paddingHorizontal: spacing.screen,
          paddingTop: message ? 0 : spacing.md,
          paddingBottom: spacing.xs,
        }}
      >
        {!!message && (
          <Text variant="bodySmall" color="textSecondary" align="center">
            {message}
          </Text>
        )}
        {children}
      </ScrollView>
      {footer && (
        <Stack
          gap={spacing.sm}
          style={{
            paddingHorizontal: spacing.screen,
            paddingTop: children ? spacing.lg : spacing.sm,
          }}
        >
          <ThemeProvider theme={pinnedTheme}>{footer}</ThemeProvider>
        </Stack>
      )}
    </Animated.View>
  );
}

const Handle = styled.View`
  align-self: center;
  width: 36px;
  height: 5px;
  margin: 10px 0 14px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const CloseSlot = styled.View`
  position: absolute;
  top: 19px;
  right: 8px;
`;
