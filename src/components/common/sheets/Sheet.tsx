import { useMemo, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { ThemeProvider } from 'styled-components/native';
import { createSheetTheme, useTheme } from '../../../theme';
import { HAS_NATIVE_DRIVER, useReducedMotion } from '../hooks/useReducedMotion';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import {
  createSheetQueue,
  SheetQueueContext,
  useSheetQueue,
} from './sheetQueue';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** Runs once the sheet has left the screen: the time to open a system picker. */
  onHidden?: () => void;
}

/** A bottom sheet. Its content is mounted only while it is on screen. */
export function Sheet({ isVisible, onHidden, ...panelProps }: SheetProps) {
  const [isPresented, setIsPresented] = useState(false);
  const isFirst = useSheetQueue(isVisible || isPresented);
  if (isVisible && isFirst && !isPresented) {
    setIsPresented(true);
  }

  const handleHidden = () => {
    setIsPresented(false);
    onHidden?.();
  };

  return (
    isPresented && (
      <SheetModal
        {...panelProps}
        isVisible={isVisible}
        onHidden={handleHidden}
      />
    )
  );
}

function SheetModal({ isVisible, onHidden, ...panelProps }: SheetProps) {
  const theme = useTheme();
  const sheetTheme = useMemo(() => createSheetTheme(theme), [theme]);
  const isReducedMotion = useReducedMotion();
  const [nestedQueue] = useState(createSheetQueue);
  const { title, onClose, isDismissible = true } = panelProps;

  const handleDismiss = () => {
    if (isDismissible) {
      onClose();
    }
  };

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      animationIn={isReducedMotion ? 'fadeIn' : 'slideInUp'}
      animationOut={isReducedMotion ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={260}
      animationOutTiming={200}
      backdropColor={theme.colors.scrim}
      backdropOpacity={1}
      backdropTransitionOutTiming={200}
      useNativeDriver={HAS_NATIVE_DRIVER}
      statusBarTranslucent
      onBackButtonPress={handleDismiss}
      onBackdropPress={handleDismiss}
      onModalWillShow={() => Keyboard.dismiss()}
      onModalHide={onHidden}
      style={styles.modal}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.container}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <SheetQueueContext value={nestedQueue}>
            <ThemeProvider theme={sheetTheme}>
              <SheetPanel {...panelProps} />
            </ThemeProvider>
          </SheetQueueContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
