import { mkdirSync } from 'node:fs';

import chunk from 'lodash/chunk';

import { runCommandLine } from '../../scripts/runCommandLine';
import { openDevice } from '../browser/openDevice';
import { startBrowserStack, type BrowserStack } from '../browser/startBrowserStack';
import { captureScene } from './captureScene';
import { loadScenes } from './loadScenes';
import { parseCaptureOptions, type CaptureOptions } from './parseCaptureOptions';
import type { Scene } from './scene';

const MAX_PROBLEM_LENGTH = 400;
/** A page keeps some memory from each install until it closes. */
const SCENE_COUNT_PER_PAGE = 25;

/** Captures `scenes` in one page, prints their problems and returns the problem count. */
async function captureScenes(stack: BrowserStack, scenes: Scene[], options: CaptureOptions) {
  const device = await openDevice(stack, options.pixelRatio);
  let problemCount = 0;
  for (const scene of scenes) {
    const startTime = performance.now();
    const problems = await captureScene(device, scene, options);
    console.log(`${scene.name} (${((performance.now() - startTime) / 1000).toFixed(1)} s)`);
    problems.forEach((problem) => console.log(`  ${problem.slice(0, MAX_PROBLEM_LENGTH)}`));
    problemCount += problems.length;
  }
  await device.close();
  return problemCount;
}

runCommandLine(async () => {
  const options = parseCaptureOptions(process.argv.slice(2));
  const scenes = await loadScenes(options.scenePattern);
  mkdirSync(options.outputDirectory, { recursive: true });

  const stack = await startBrowserStack({ ...options, hasSampleData: true });
  let problemCount = 0;
  try {
    for (const pageScenes of chunk(scenes, SCENE_COUNT_PER_PAGE)) {
      problemCount += await captureScenes(stack, pageScenes, options);
    }
  } finally {
    await stack.stop();
  }

  console.log(
    `${scenes.length} scenes, ${options.variants.length} variants, ${problemCount} problems`,
  );
  process.exitCode = problemCount > 0 ? 1 : 0;
});
