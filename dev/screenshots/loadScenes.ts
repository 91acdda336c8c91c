import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

/** Loads the scenes whose full name, `<file>-<name>`, matches `namePattern`. */
export async function loadScenes(namePattern: RegExp): Promise<Scene[]> {
  const allScenes: Scene[] = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(SCENE_DIRECTORY, fileName));
    const { scenes }: { scenes: Scene[] } = await import(fileUrl.href);
    const prefix = path.parse(fileName).name;
    allScenes.push(...scenes.map((scene) => ({ ...scene, name: `${prefix}-${scene.name}` })));
  }

  const matchingScenes = allScenes.filter(({ name }) => namePattern.test(name));
  if (matchingScenes.length === 0) {
    throw new Error(`No scene name matches ${namePattern}`);
  }
  return matchingScenes;
}
