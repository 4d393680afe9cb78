import { Text as NativeText, useWindowDimensions } from 'react-native';
import { useTheme, type ColorName } from '../../../theme';
import { splitPeso, type DecimalValue } from '../../../utils';
import { useCountUp } from '../hooks/useCountUp';

interface AmountProps {
  value: DecimalValue;
  size?: keyof typeof FONT_SIZES;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** The share of a card's width that the figure may take: 0.5 for two abreast. */
  widthRatio?: number;
  hasCountUp?: boolean;
  hidesZeroCentavos?: boolean;
}

const FONT_SIZES = { large: 44, medium: 36, small: 24 };
const MAX_TEXT_SCALE = 1.4;
const CENTAVOS_RATIO = 0.55;
/** The screen margin plus a card's padding, on both sides. */
const HORIZONTAL_INSET = 80;

/** An upper bound on the width of `text` in Inter Bold, in ems. */
function estimateWidth(text: string): number {
  const separatorCount = text.replace(/[^,.]/g, '').length;
  return (text.length - separatorCount) * 0.66 + separatorCount * 0.3;
}

/** A headline peso figure with smaller centavos. It shrinks to stay on one line. */
export function Amount({
  value,
  size = 'large',
  color = 'text',
  align = 'center',
  widthRatio = 1,
  hasCountUp = false,
  hidesZeroCentavos = false,
}: AmountProps) {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const displayed = splitPeso(useCountUp(value, hasCountUp));
  const { pesos, centavos } = splitPeso(value);
  const hasCentavos = !hidesZeroCentavos || centavos !== '.00';

  const availableWidth =
    (Math.min(width, theme.sizes.contentMaxWidth) - HORIZONTAL_INSET) *
    widthRatio;
  const widthInEms =
    estimateWidth(pesos) +
    (hasCentavos ? estimateWidth(centavos) * CENTAVOS_RATIO : 0);
  const fontSize = Math.floor(
    Math.min(
      FONT_SIZES[size] * Math.min(theme.totalTextScale, MAX_TEXT_SCALE),
      availableWidth / widthInEms
    )
  );

  return (
    <NativeText
      allowFontScaling={false}
      style={{
        color: theme.colors[color],
        fontFamily: theme.fonts.bold,
        fontSize,
        lineHeight: Math.round(fontSize * 1.2),
        letterSpacing: fontSize * -0.025,
        textAlign: align,
      }}
    >
      {displayed.pesos}
      {hasCentavos && (
        <NativeText
          style={{
            color: theme.colors[color === 'text' ? 'textSecondary' : color],
            fontSize: fontSize * CENTAVOS_RATIO,
            letterSpacing: 0,
          }}
        >
          {displayed.centavos}
        </NativeText>
      )}
    </NativeText>
  );
}
