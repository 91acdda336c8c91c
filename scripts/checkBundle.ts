import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runCommandLine } from './runCommandLine';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_BYTES = 9_000_000;

/** Source maps name each module by its path from the repository root, with a leading slash. */
const FORBIDDEN_MODULE_PATTERN = /^\/?((benchmark|dev|scripts|server|test)\/|src\/.*\.test\.tsx?$)/;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'expo',
    ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function findBundleProblems(platform: Platform, bundlePath: string): string[] {
  const { size } = statSync(bundlePath);
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);

  const problems = sources
    .filter((source) => FORBIDDEN_MODULE_PATTERN.test(source))
    .map((source) => `${platform} bundle must not contain ${source}`);
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    problems.push(`${platform} source map must list src/App.tsx relative to the repository root`);
  }
  if (size > MAX_BYTECODE_BYTES) {
    problems.push(`${platform} bundle must be at most ${MAX_BYTECODE_BYTES} bytes, is ${size}`);
  }
  return problems;
}

runCommandLine(() => {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'vanika-export-'));
  try {
    exportBundles(outputDirectory);
    const metadata = readJsonFile<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
    const problems = PLATFORMS.flatMap((platform) =>
      findBundleProblems(
        platform,
        path.join(outputDirectory, metadata.fileMetadata[platform].bundle),
      ),
    );
    if (problems.length > 0) {
      throw new Error(problems.join('\n'));
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
});
