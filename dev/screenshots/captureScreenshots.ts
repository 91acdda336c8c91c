import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { runCommandLine } from '../../scripts/runCommandLine';
import type { AppDriver } from '../browser/AppDriver';
import { openDevice } from '../browser/openDevice';
import { startBrowserStack, type BrowserStack } from '../browser/startBrowserStack';
import {
  findAccessibilityViolations,
  findHorizontalOverflow,
  findRawKeys,
} from './findPageProblems';
import { loadScenes } from './loadScenes';
import { parseCaptureOptions, type CaptureOptions, type Variant } from './parseCaptureOptions';
import type { Scene } from './scene';

const MAX_PROBLEM_LENGTH = 400;

function getFileName(scene: Scene, { language, theme, size, textScale }: Variant): string {
  return `${scene.name}.${language}-${theme}-${size}-${Math.round(textScale * 100)}.png`;
}

async function applyVariant(app: AppDriver, { language, theme, size, textScale }: Variant) {
  const [width = 0, height = 0] = size.split('x').map(Number);
  await app.page.setViewportSize({ width, height });
  await app.page.emulateMedia({ colorScheme: theme });
  await app.updateSettings({ language, textScale });
}

async function playScene(app: AppDriver, scene: Scene) {
  if (scene.route) {
    await app.navigate(scene.route, scene.params);
  }
  await scene.steps?.(app);
}

/** Plays `scene` once and captures it in each of `variants`. Returns the problems found. */
async function captureScene(
  stack: BrowserStack,
  scene: Scene,
  { variants, outputDirectory, pixelRatio, runsAxe }: CaptureOptions,
): Promise<string[]> {
  const app = await openDevice(stack, { ...scene, pixelRatio });
  const problems: string[] = [];
  try {
    for (const [index, variant] of variants.entries()) {
      await applyVariant(app, variant);
      if (index === 0) {
        await playScene(app, scene);
      }
      const fileName = getFileName(scene, variant);
      await app.page.screenshot({ path: path.join(outputDirectory, fileName) });
      const pageProblems = [
        ...(await findRawKeys(app.page)),
        ...(await findHorizontalOverflow(app.page)),
        ...(runsAxe ? await findAccessibilityViolations(app.page) : []),
      ];
      problems.push(...pageProblems.map((problem) => `${fileName}: ${problem}`));
    }
  } catch (error) {
    await app.page.screenshot({ path: path.join(outputDirectory, `${scene.name}.failed.png`) });
    problems.push(`failed: ${String(error)}`);
  } finally {
    await app.close();
  }
  return [...problems, ...new Set(app.errors.map((error) => `console error: ${error}`))];
}

async function captureAllVariants(stack: BrowserStack, scene: Scene, options: CaptureOptions) {
  const variantGroups = scene.isTransient
    ? options.variants.map((variant) => [variant])
    : [options.variants];
  const problems: string[] = [];
  for (const variants of variantGroups) {
    const groupProblems = await captureScene(stack, scene, { ...options, variants }).catch(
      (error: unknown) => [`did not start: ${String(error)}`],
    );
    problems.push(...groupProblems);
  }
  return problems;
}

runCommandLine(async () => {
  const options = parseCaptureOptions(process.argv.slice(2));
  const scenes = await loadScenes(options.scenePattern);
  mkdirSync(options.outputDirectory, { recursive: true });

  const stack = await startBrowserStack({ ...options, hasSampleData: true });
  let problemCount = 0;
  try {
    for (const scene of scenes) {
      const startTime = performance.now();
      const problems = await captureAllVariants(stack, scene, options);
      console.log(`${scene.name} (${((performance.now() - startTime) / 1000).toFixed(1)} s)`);
      problems.forEach((problem) => console.log(`  ${problem.slice(0, MAX_PROBLEM_LENGTH)}`));
      problemCount += problems.length;
    }
  } finally {
    await stack.stop();
  }

  console.log(
    `${scenes.length} scenes, ${options.variants.length} variants, ${problemCount} problems`,
  );
  process.exitCode = problemCount > 0 ? 1 : 0;
});
