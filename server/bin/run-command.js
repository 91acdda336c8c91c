// Runs the operator command that the first argument names. A development install runs its source,
// so it needs no build and never runs a stale one. A production install has no tsx and runs dist/.
import { existsSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

const [commandName] = process.argv.splice(2, 1);
const hasPath = (relativePath) => existsSync(path.join(import.meta.dirname, '..', relativePath));

if (hasPath('node_modules/tsx')) {
  await import('tsx');
  await import(`../src/cli/${commandName}.ts`);
} else if (hasPath('dist')) {
  await import(`../dist/cli/${commandName}.js`);
} else {
  process.stderr.write('dist/ does not exist: run `npm ci && npm run build` first\n');
  process.exitCode = 1;
}
