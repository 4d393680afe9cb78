import { useImperativeHandle, useRef, type Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import styled from 'styled-components/native';
import { useTheme } from '../../../theme';

export interface QrCodeHandle {
  /** The code with its quiet zone, as base64 with no `data:` prefix. */
  getPngBase64(): Promise<string>;
}

interface QrCodeProps {
  value: string;
  /** Read by screen readers. */
  label: string;
  size?: number;
  ref?: Ref<QrCodeHandle>;
}

const HORIZONTAL_INSET = 80;

export function QrCode({ value, label, size = 232, ref }: QrCodeProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const svgRef = useRef<Svg | null>(null);
  const fittedSize = Math.min(size, width - HORIZONTAL_INSET);

  useImperativeHandle(ref, () => ({
    getPngBase64: () =>
      new Promise((resolve, reject) => {
        if (svgRef.current === null) {
          reject(new Error('getPngBase64 was called on an unmounted QrCode'));
          return;
        }
        // The native encoders wrap base64 into lines.
        svgRef.current.toDataURL((data) => resolve(data.replace(/\s/g, '')));
      }),
  }));

  return (
    <Frame accessible role="img" aria-label={label}>
      <QRCode
        value={value}
        size={fittedSize}
        quietZone={fittedSize / 10}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
        getRef={(svg: Svg | null) => {
          svgRef.current = svg;
        }}
      />
    </Frame>
  );
}

const Frame = styled.View`
  align-self: center;
  overflow: hidden;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.card}px;
`;
