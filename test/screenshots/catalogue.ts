import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import {
  expect,
  test,
  type AppDriver,
  type ServerDriver,
} from '../e2e/support/index.ts';
import { findClippedText } from './findClippedText.ts';
import { interceptRequestTimeouts } from './requestTimeouts.ts';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? 'build/screenshots';
const VARIANT_FILTER = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
const MAX_FULL_HEIGHT = 3000;

interface Size {
  name: string;
  width: number;
  height: number;
  textScale: number;
}

const PHONE_SIZES: Size[] = [
  { name: '390', width: 390, height: 844, textScale: 1 },
  { name: '320', width: 320, height: 640, textScale: 1 },
  { name: 'large', width: 390, height: 844, textScale: 2 },
];

export const DESKTOP_SIZES: Size[] = [
  { name: 'desktop', width: 1280, height: 800, textScale: 1 },
];

/** Brings the app to one state, in English, and waits until it is on screen. */
type StateSetup = (context: {
  app: AppDriver;
  server: ServerDriver;
}) => Promise<void>;

function listVariants(sizes: Size[]) {
  return (['en', 'fil'] as const)
    .flatMap((language) =>
      (['dark', 'light'] as const).flatMap((colorScheme) =>
        sizes.map((size) => ({
          ...size,
          language,
          colorScheme,
          name: `${colorScheme}-${language}-${size.name}`,
        }))
      )
    )
    .filter(({ name }) => VARIANT_FILTER.test(name));
}

/** Grows the window by the height that the screen would scroll. */
async function growToContent(page: Page, { width, height }: Size) {
  const overflow = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight)
    )
  );
  await page.setViewportSize({
    width,
    height: Math.min(height + overflow, MAX_FULL_HEIGHT),
  });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // By default every run sends and evaluates the whole of axe-core, twice.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? '/* axe-core is loaded */' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    // The default mode opens a second page on every run to merge iframes.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`)
    );
}

/** Declares a feature's states. Each is set up once, then captured per variant. */
export function defineScreens(
  feature: string,
  states: Record<string, StateSetup>,
  sizes = PHONE_SIZES
): void {
  for (const [state, setUpState] of Object.entries(states)) {
    test(`${feature} ${state}`, async ({ app, server, page }) => {
      await page.setViewportSize(sizes[0] ?? { width: 390, height: 844 });
      const suspendRequestTimeouts = await interceptRequestTimeouts(page);
      await setUpState({ app, server });
      await suspendRequestTimeouts();
      const defects: string[] = [];
      for (const variant of listVariants(sizes)) {
        const { width, height, colorScheme, language, textScale } = variant;
        await page.setViewportSize({ width, height });
        await page.emulateMedia({ colorScheme });
        await page.evaluate(
          (value) =>
            window.fakeDevice.changeLanguage(value).then(() => undefined),
          language
        );
        await app.setDevice({ textScale });
        if (process.env.SCREENSHOT_FULL_HEIGHT) {
          await growToContent(page, variant);
        }
        await app.saveScreenshot(
          `${OUTPUT_DIRECTORY}/${feature}/${state}.${variant.name}.png`
        );
        const variantDefects = [
          ...(await findSeriousViolations(page)),
          ...(await page.evaluate(findClippedText)),
        ];
        defects.push(
          ...variantDefects.map((defect) => `${variant.name}: ${defect}`)
        );
      }
      expect(defects).toEqual([]);
    });
  }
}
