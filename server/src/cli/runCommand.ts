import { OperatorError } from '../lib/OperatorError.js';

/** Runs an entry point. An OperatorError prints as one line, and any other error with its stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
