const TINT_ALPHA_HEX = '1f';

const fixedColors = {
  /** Text and icons over the hero gradient, a camera preview or a photo. */
  onDark: '#ffffff',
  bubble: '#2f5bbd',
  camera: '#000000',
  scrim: 'rgba(0, 0, 0, 0.64)',
  thumb: '#ffffff',
  /** Scanners need dark modules on a light ground in both colour schemes. */
  qrBackground: '#ffffff',
  qrForeground: '#000000',
  transparent: 'transparent',
};

export const darkColors = {
  ...fixedColors,
  background: '#1a1a1a',
  surface: '#2a2a2a',
  surfaceRaised: '#363636',
  surfaceSelected: '#474747',
  surfaceInset: '#1f1f1f',
  sheet: '#2a2a2a',
  tabBar: '#212121',
  border: '#3a3a3a',
  /** Outlines of unselected controls: at least 3:1 against a surface. */
  outline: '#808080',
  track: '#4a4a4a',
  shadow: 'rgba(0, 0, 0, 0.4)',
  text: '#ffffff',
  textSecondary: '#a8a8a8',
  accent: '#81b0ff',
  onAccent: '#0d1b33',
  success: '#6fd08c',
  warning: '#ffb04d',
  danger: '#ff8585',
  violet: '#c9a7ff',
  teal: '#5fd4d9',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...fixedColors,
  background: '#f4f6fa',
  surface: '#ffffff',
  surfaceRaised: '#e8ecf4',
  surfaceSelected: '#ffffff',
  surfaceInset: '#f4f6fa',
  sheet: '#ffffff',
  tabBar: '#ffffff',
  border: '#dde2ec',
  outline: '#858d9c',
  track: '#d5dbe8',
  shadow: 'rgba(20, 24, 31, 0.22)',
  text: '#14181f',
  textSecondary: '#59616f',
  accent: '#2456c4',
  onAccent: '#ffffff',
  success: '#146c36',
  warning: '#8a4b00',
  danger: '#b82424',
  violet: '#6b3fc0',
  teal: '#0a6670',
};

export const heroGradient = ['#3566cc', '#1f3f8f', '#172a5e'] as const;

/** The palette inside a hero card, the same in both colour schemes. */
export const heroColors: Colors = {
  ...darkColors,
  surface: 'rgba(13, 27, 51, 0.28)',
  surfaceRaised: 'rgba(13, 27, 51, 0.36)',
  border: 'rgba(255, 255, 255, 0.2)',
  track: 'rgba(255, 255, 255, 0.22)',
  textSecondary: '#eaf0ff',
  accent: '#ffffff',
  onAccent: '#172a5e',
};

/** Fills for illustrations and confetti, which read on both backgrounds. */
export const artworkColors = {
  navy: '#172a5e',
  deepBlue: '#1f3f8f',
  blue: '#3566cc',
  sky: '#81b0ff',
  mist: '#cfdfff',
  paper: '#ffffff',
  amber: '#ffb04d',
  green: '#3fb56a',
  coral: '#f26d6d',
  violet: '#b18cf5',
};

export type Tone =
  'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'violet' | 'teal';

export interface ToneColors {
  /** For text and icons. */
  foreground: string;
  /** For bars and dots. */
  fill: string;
  /** A translucent tint, behind `foreground`. */
  background: string;
}

/** The light scheme's text colours are too dark to look amber or green as fills. */
const lightFills: Partial<Record<Tone, string>> = {
  success: '#1f9d55',
  warning: '#d97a00',
  danger: '#dc3d3d',
  violet: '#9565ee',
};

export function createTones(
  colors: Colors,
  isDark: boolean
): Record<Tone, ToneColors> {
  const createTone = (tone: Tone) => {
    const foreground = colors[getToneColorName(tone)];
    const fill = isDark ? foreground : (lightFills[tone] ?? foreground);
    return { foreground, fill, background: `${fill}${TINT_ALPHA_HEX}` };
  };
  return {
    neutral: createTone('neutral'),
    accent: createTone('accent'),
    success: createTone('success'),
    warning: createTone('warning'),
    danger: createTone('danger'),
    violet: createTone('violet'),
    teal: createTone('teal'),
  };
}

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textSecondary' : tone;
}
