import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Icon } from '../artwork/Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { HAS_NATIVE_DRIVER } from '../hooks/useReducedMotion';
import { Text } from '../text/Text';
import { NOTICE_STYLES, type NoticeTone } from './Notice';

interface ToastContent {
  message: string;
  tone: NoticeTone;
}

interface ToastApi {
  /** Replaces any toast on screen. An open sheet covers it, so close that first. */
  showToast: (message: string, tone?: NoticeTone) => void;
}

const TOAST_DURATION_MS = 4000;
/** Clears the header, so that Back stays visible. */
const TOP_OFFSET = 60;

const ToastContext = createContext<ToastApi | null>(null);

export function useToast(): ToastApi {
  const api = useContext(ToastContext);
  if (api === null) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return api;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const api = useMemo<ToastApi>(
    () => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
    }),
    []
  );

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

function Toast({ message, tone }: ToastContent) {
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  useAnnouncement(message);

  useEffect(() => {
    const fadeIn = Animated.timing(opacity, {
      toValue: 1,
      duration: 160,
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    fadeIn.start();
    return () => fadeIn.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="alert"
      style={{
        position: 'absolute',
        top: insets.top + TOP_OFFSET,
        left: 20,
        right: 20,
        alignItems: 'center',
        pointerEvents: 'none',
        opacity,
      }}
    >
      <Bubble>
        <Icon {...NOTICE_STYLES[tone]} />
        <Text variant="bodySmall" weight="medium">
          {message}
        </Text>
      </Bubble>
    </Animated.View>
  );
}

const Bubble = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.contentMaxWidth}px;
  padding: 14px 18px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.surfaceSelected};
  box-shadow: 0 6px 20px ${({ theme }) => theme.colors.shadow};
`;
