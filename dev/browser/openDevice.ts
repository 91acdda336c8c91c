import type { Geolocation } from 'playwright-core';

import type { Settings } from '~/stores/settingsStore';

import { DEVICE_PAGE_PATH, SCREEN_SIZES, type AutomationSetup } from '../device/devicePage';
import { createApiClient, signInByEmailedCode } from '../serverClient';
import { AppDriver } from './AppDriver';
import type { BrowserStack } from './startBrowserStack';

/** Cubbon Park, Bengaluru. */
const DEFAULT_POSITION = { latitude: 12.9763, longitude: 77.5929, accuracy: 8 };
const ACTION_TIMEOUT_MS = 20_000;
const START_TIMEOUT_MS = 120_000;

export interface DeviceOptions extends Pick<
  AutomationSetup,
  'apiFault' | 'isOffline' | 'permissions'
> {
  /** Signs in as `<user>@example.org`. Defaults to a visitor. */
  user?: string;
  /** Onboarding is finished unless `hasFinishedOnboarding` is false. */
  settings?: Partial<Settings>;
  position?: Geolocation;
  pixelRatio?: number;
}

/** Opens the app in a new browser context, which is a newly installed phone. */
export async function openDevice(stack: BrowserStack, options: DeviceOptions): Promise<AppDriver> {
  const { apiUrl, browser, previewUrl } = stack;
  const { user, apiFault, isOffline, permissions } = options;
  const credentials = user ? await signInByEmailedCode(apiUrl, `${user}@example.org`) : undefined;
  const settings = { hasFinishedOnboarding: true, ...options.settings };

  const context = await browser.newContext({
    viewport: SCREEN_SIZES['390x844'],
    deviceScaleFactor: options.pixelRatio ?? 1,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
    permissions: ['camera', 'geolocation'],
    geolocation: options.position ?? DEFAULT_POSITION,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // An unanswered socket keeps Fast Refresh from reloading the page.
  await context.routeWebSocket(/./, () => undefined);

  const setup: AutomationSetup = {
    apiUrl,
    credentials,
    settings,
    apiFault,
    isOffline,
    permissions,
  };
  // tsx wraps named functions in `__name`, also in the callbacks that Playwright sends to the page.
  await context.addInitScript(
    `window.__name = (value) => value; window.automationSetup = ${JSON.stringify(setup)};`,
  );

  const page = await context.newPage();
  const app = new AppDriver(page, createApiClient(apiUrl, credentials?.token), apiUrl);
  try {
    await Promise.race([
      page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error)),
      page
        .goto(previewUrl + DEVICE_PAGE_PATH, { timeout: START_TIMEOUT_MS })
        .then(() =>
          page.waitForFunction('window.deviceAutomation', null, { timeout: START_TIMEOUT_MS }),
        ),
    ]);
    await app.waitUntilIdle();
  } catch (error) {
    await context.close();
    throw error;
  }
  return app;
}
