import path from 'node:path';

import type { Page } from 'playwright-core';

import type { BrowserDevice } from '../browser/openDevice';
import {
  findAccessibilityViolations,
  findBrokenWords,
  findHorizontalOverflow,
  findRawKeys,
} from './findPageProblems';
import type { CaptureOptions, Variant } from './parseCaptureOptions';
import type { Scene } from './scene';

function getVariantSettings({ language, theme, textScale }: Variant) {
  return { language, textScale, colorScheme: theme };
}

async function emulateScreen(page: Page, { size, theme }: Variant): Promise<void> {
  const [width = 0, height = 0] = size.split('x').map(Number);
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme: theme });
}

async function playScene(device: BrowserDevice, scene: Scene, variant: Variant) {
  const {
    name: _name,
    isTransient: _isTransient,
    allowsOverflow: _allowsOverflow,
    steps,
    ...installOptions
  } = scene;
  const settings = { ...scene.settings, ...getVariantSettings(variant) };
  const app = await device.installApp({ ...installOptions, settings });
  await steps?.(app);
  return app;
}

async function saveScreenshot(page: Page, scene: Scene, variant: Variant, options: CaptureOptions) {
  const { language, theme, size, textScale } = variant;
  const fileName = `${scene.name}.${language}-${theme}-${size}-${Math.round(textScale * 100)}.png`;
  await page.screenshot({ path: path.join(options.outputDirectory, fileName) });
  const problems = [
    ...(await findRawKeys(page)),
    ...(await findBrokenWords(page)),
    ...(scene.allowsOverflow ? [] : await findHorizontalOverflow(page)),
    ...(options.runsAxe ? await findAccessibilityViolations(page) : []),
  ];
  return problems.map((problem) => `${fileName}: ${problem}`);
}

/** Saves `scene` in every variant and returns the problems found. */
export async function captureScene(
  device: BrowserDevice,
  scene: Scene,
  options: CaptureOptions,
): Promise<string[]> {
  const { page } = device;
  const problems: string[] = [];
  try {
    let app;
    for (const variant of options.variants) {
      await emulateScreen(page, variant);
      if (app && !scene.isTransient) {
        await app.updateSettings(getVariantSettings(variant));
      } else {
        app = await playScene(device, scene, variant);
      }
      problems.push(...(await saveScreenshot(page, scene, variant, options)));
    }
  } catch (error) {
    problems.push(`failed: ${String(error)}`);
    await page.screenshot({ path: path.join(options.outputDirectory, `${scene.name}.failed.png`) });
  }
  return [...problems, ...new Set(device.takeErrors().map((error) => `console error: ${error}`))];
}
