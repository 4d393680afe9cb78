import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import styled from 'styled-components/native';
import { useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { IconButton, Text } from '../../common';

export interface ViewfinderProps {
  hint: string;
  /** A code is being checked. The camera keeps running and ignores others. */
  isBusy: boolean;
  /** Stops the camera, as behind a sheet. */
  isPaused: boolean;
  /** Runs once, and again only after `isBusy`, `isPaused` or focus changes. */
  onScan: (payload: string) => void;
  onError: () => void;
}

const FRAME_CORNERS =
  'M2 22V12A10 10 0 0 1 12 2H22 M78 2H88A10 10 0 0 1 98 12V22 M98 78V88A10 10 0 0 1 88 98H78 M22 98H12A10 10 0 0 1 2 88V78';

export function Viewfinder({
  hint,
  isBusy,
  isPaused,
  onScan,
  onError,
}: ViewfinderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { QrScanner } = useServices().views;
  const isActive = useIsFocused() && !isPaused;
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The scanner reports a code on every frame, faster than a render follows.
  const isListening = useRef(false);
  useEffect(() => {
    isListening.current = isActive && !isBusy;
  }, [isActive, isBusy]);
  const handleScan = (payload: string) => {
    if (isListening.current) {
      isListening.current = false;
      onScan(payload);
    }
  };

  return (
    <Container>
      <QrScanner
        isActive={isActive}
        isTorchOn={isActive && isTorchOn}
        style={StyleSheet.absoluteFill}
        onScan={handleScan}
        onError={onError}
      />
      <Hint>
        <Text variant="label" color="onDark" align="center">
          {isBusy ? t('scan.camera.reading') : hint}
        </Text>
      </Hint>
      <Frame>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          style={StyleSheet.absoluteFill}
          aria-hidden
        >
          <Path
            d={FRAME_CORNERS}
            fill="none"
            stroke={colors.onDark}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
        {isBusy && (
          <ActivityIndicator aria-hidden size="large" color={colors.onDark} />
        )}
      </Frame>
      <IconButton
        variant={isTorchOn ? 'filled' : 'overlay'}
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={t(isTorchOn ? 'scan.camera.torchOff' : 'scan.camera.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  overflow: hidden;
  margin: 4px 20px 16px;
  padding: 20px;
  border-radius: 20px;
  background-color: ${({ theme }) => theme.colors.camera};
`;

const Hint = styled.View`
  padding: 8px 14px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Frame = styled.View`
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  width: 100%;
  max-width: 260px;
  height: 260px;
`;
