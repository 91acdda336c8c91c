import type { Geolocation, Page } from 'playwright-core';

import type { Settings } from '~/stores/settingsStore';

import { AUTOMATION_PAGE_PATH, SCREEN_SIZES, type AutomationSetup } from '../device/devicePage';
import { createApiClient, signInByEmailedCode } from '../serverClient';
import { AppDriver } from './AppDriver';
import type { BrowserStack } from './startBrowserStack';

/** Cubbon Park, Bengaluru. */
const DEFAULT_POSITION = { latitude: 12.9763, longitude: 77.5929, accuracy: 8 };
const ACTION_TIMEOUT_MS = 20_000;
const START_TIMEOUT_MS = 120_000;

export interface InstallOptions extends Pick<
  AutomationSetup,
  'apiFault' | 'isOffline' | 'permissions' | 'route' | 'params'
> {
  /** Signs in as `<user>@example.org`. Defaults to a visitor. */
  user?: string;
  /** Onboarding is finished unless `hasFinishedOnboarding` is false. */
  settings?: Partial<Settings>;
  position?: Geolocation;
}

export interface BrowserDevice {
  page: Page;
  /** Returns and forgets the console errors and uncaught exceptions so far. */
  takeErrors(): string[];
  installApp(options: InstallOptions): Promise<AppDriver>;
  close(): Promise<void>;
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium logs every 4xx response, which is an ordinary outcome for the app.
    const isClientErrorLog = /^Failed to load resource.*status of 4/.test(message.text());
    if (message.type() === 'error' && !isClientErrorLog) {
      errors.push(message.text());
    }
  });
  return errors;
}

async function loadAutomationPage(page: Page, previewUrl: string): Promise<void> {
  const options = { timeout: START_TIMEOUT_MS };
  await Promise.race([
    page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error)),
    page
      .goto(previewUrl + AUTOMATION_PAGE_PATH, options)
      .then(() => page.waitForFunction(() => Boolean(window.installApp), null, options)),
  ]);
}

async function installApp(page: Page, apiUrl: string, options: InstallOptions): Promise<AppDriver> {
  const { user, position = DEFAULT_POSITION, ...setupOptions } = options;
  const credentials = user ? await signInByEmailedCode(apiUrl, `${user}@example.org`) : undefined;
  const settings = { hasFinishedOnboarding: true, ...options.settings };
  const setup: AutomationSetup = { ...setupOptions, apiUrl, credentials, settings };

  await page.context().setGeolocation(position);
  await page.evaluate((value) => window.installApp?.(value), setup);
  const app = new AppDriver(page, createApiClient(apiUrl, credentials?.token), apiUrl);
  await app.waitUntilIdle();
  return app;
}

/** Opens a new browser context, which is one phone. */
export async function openDevice(stack: BrowserStack, pixelRatio = 1): Promise<BrowserDevice> {
  const context = await stack.browser.newContext({
    viewport: SCREEN_SIZES['390x844'],
    deviceScaleFactor: pixelRatio,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
    permissions: ['camera', 'geolocation'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // An unanswered socket keeps Fast Refresh from reloading the page.
  await context.routeWebSocket(/./, () => undefined);
  // tsx wraps named functions in `__name`, also in the callbacks that Playwright sends to the page.
  await context.addInitScript('window.__name = (value) => value;');

  const page = await context.newPage();
  const errors = collectErrors(page);
  await loadAutomationPage(page, stack.previewUrl);
  return {
    page,
    takeErrors: () => errors.splice(0),
    installApp: (options) => installApp(page, stack.apiUrl, options),
    close: () => context.close(),
  };
}
