import { execSync } from 'node:child_process';

import {
  getImportSamplesDirectory,
  getReferenceDataDirectory,
} from '../test/support/realDataDirectories';
import { runCommandLine } from './runCommandLine';

runCommandLine(() => {
  // The server's tests run in server/, so both suites receive absolute paths.
  const env = {
    ...process.env,
    REFERENCE_DATA_DIRECTORY: getReferenceDataDirectory(),
    IMPORT_SAMPLES_DIRECTORY: getImportSamplesDirectory(),
  };
  execSync('npm run test:real-data --prefix server', { env, stdio: 'inherit' });
  execSync('jest --selectProjects real-data', { env, stdio: 'inherit' });
});
