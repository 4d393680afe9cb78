import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import styled from 'styled-components/native';
import { useTheme } from '../../../theme';

const WIDTH = 400;
/** About what the header, the step's text and the buttons take of the window. */
const SURROUNDING_HEIGHT = 410;
const LARGE_TEXT_SURROUNDING_HEIGHT = 560;
const MIN_FRAME_HEIGHT = 220;

/** Outlines in a view box `WIDTH` wide: an ID-1 card, and an oval for a face. */
const GUIDES = {
  idPhoto: {
    height: 300,
    outline:
      'M40 38H360Q378 38 378 56V244Q378 262 360 262H40Q22 262 22 244V56Q22 38 40 38Z',
  },
  selfie: {
    height: 420,
    outline: 'M200 40A132 170 0 1 0 200 380A132 170 0 1 0 200 40Z',
  },
};

interface ViewfinderProps {
  guide: keyof typeof GUIDES;
  hasGuide: boolean;
  /** A camera preview or a photo that fills the frame. */
  children: ReactNode;
}

export function Viewfinder({ guide, hasGuide, children }: ViewfinderProps) {
  const { colors, isLargeText } = useTheme();
  const { height, outline } = GUIDES[guide];
  const aspectRatio = WIDTH / height;
  const freeHeight =
    useWindowDimensions().height -
    (isLargeText ? LARGE_TEXT_SURROUNDING_HEIGHT : SURROUNDING_HEIGHT);
  const fittedWidth = Math.max(freeHeight, MIN_FRAME_HEIGHT) * aspectRatio;
  // An even width centres on whole points, so the scrim leaves no bright edge.
  const maxWidth = 2 * Math.floor(fittedWidth / 2);
  return (
    <Frame style={{ aspectRatio, maxWidth }}>
      {children}
      {hasGuide && (
        <Svg
          aria-hidden
          style={StyleSheet.absoluteFill}
          viewBox={`0 0 ${WIDTH} ${height}`}
        >
          <Path
            d={`M0 0H${WIDTH}V${height}H0Z${outline}`}
            fillRule="evenodd"
            fill={colors.scrim}
          />
          <Path
            d={outline}
            fill="none"
            stroke={colors.onDark}
            strokeWidth={3}
          />
        </Svg>
      )}
    </Frame>
  );
}

const Frame = styled.View`
  align-self: center;
  width: 100%;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.hero}px;
  background-color: ${({ theme }) => theme.colors.camera};
`;
