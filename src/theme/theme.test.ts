import type { Tone } from './colors';
import { createHeroTheme, createSheetTheme, createTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(color: string): number[] {
  return (color.match(/[0-9a-f]{2}/g) ?? []).map(
    (pair) => parseInt(pair, 16) / 255
  );
}

/** Composites `tint`, which is `#rrggbbaa`, over an opaque `background`. */
function blendChannels(tint: string, background: string): number[] {
  const tintChannels = parseChannels(tint);
  const alpha = tintChannels[3] ?? 1;
  return parseChannels(background).map(
    (channel, index) =>
      channel * (1 - alpha) + (tintChannels[index] ?? 0) * alpha
  );
}

/** As WCAG 2 defines it. */
function calculateLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(text: string, background: number[]): number {
  const luminances = [parseChannels(text), background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'] as const)('the %s theme', (colorScheme) => {
  const theme = createTheme(colorScheme);
  const { colors, tones } = theme;
  const grounds = [
    colors.background,
    colors.surface,
    createSheetTheme(theme).colors.surface,
  ];

  test.each(Object.keys(tones) as Tone[])(
    'keeps %s text readable on its tint',
    (tone) => {
      const { foreground, background } = tones[tone];
      const contrasts = grounds.map((ground) =>
        calculateContrast(foreground, blendChannels(background, ground))
      );
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  );

  test('keeps secondary text readable on the lightest part of the hero gradient', () => {
    const { textSecondary } = createHeroTheme(theme).colors;
    expect(
      calculateContrast(textSecondary, parseChannels(theme.heroGradient[0]))
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('the system font scale switches on the large-text layouts', () => {
  expect(createTheme('dark', 1, 1.3).isLargeText).toBe(true);
});
