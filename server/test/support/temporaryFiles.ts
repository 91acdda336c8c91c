import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes text as it is and any other value as JSON. The directory is removed after the test. */
export async function writeTemporaryFiles(contentsByPath: Record<string, unknown>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'vanika-files-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, typeof content === 'string' ? content : JSON.stringify(content));
  }
  return directory;
}
