import { startBrowserStack, type BrowserStack } from '../../dev/browser/startBrowserStack';

/** Covers a first bundle with an empty Metro cache on two cores. */
const START_TIMEOUT_MS = 600_000;

/** Runs Chromium, the preview and a server with no samples for the tests of the calling file. */
export function setUpBrowserStack(): () => BrowserStack {
  let stack: BrowserStack | undefined;

  beforeAll(async () => {
    stack = await startBrowserStack({ hasSampleData: false });
  }, START_TIMEOUT_MS);
  afterEach(() => Promise.all(stack?.browser.contexts().map((context) => context.close()) ?? []));
  afterAll(() => stack?.stop());

  return () => {
    if (!stack) throw new Error('The browser stack runs only inside tests and hooks');
    return stack;
  };
}
