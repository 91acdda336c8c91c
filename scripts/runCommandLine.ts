/** Runs the main function of a command. A failure prints its message alone and exits with 1. */
export function runCommandLine(main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      const message = error instanceof Error ? error.message : String(error);
      if (message) console.error(message);
      process.exit(1);
    });
}
