import type { Browser } from 'playwright-core';

import { findFreePort } from '../stack/findFreePort';
import { startPreviewBundler } from '../stack/startBundlers';
import { startTemporaryServer } from '../stack/startTemporaryServer';
import { launchChromium } from './launchChromium';
import { startPreviewCache } from './startPreviewCache';

export interface BrowserStack {
  browser: Browser;
  apiUrl: string;
  previewUrl: string;
  stop(): Promise<void>;
}

interface BrowserStackOptions {
  hasSampleData: boolean;
  /** A running development server. By default, a temporary one starts. */
  apiUrl?: string;
  /** A running preview bundler. By default, a temporary one starts. */
  previewUrl?: string;
}

/** Starts what a browser run needs: Chromium, a server and the preview's bundler. */
export async function startBrowserStack(options: BrowserStackOptions): Promise<BrowserStack> {
  const startedParts: { stop(): Promise<void> | void }[] = [];

  async function startPart(start: Promise<{ url: string; stop(): Promise<void> | void }>) {
    const part = await start;
    startedParts.push(part);
    return part.url;
  }

  async function stop() {
    for (const part of startedParts.toReversed()) {
      await part.stop();
    }
  }

  try {
    const browser = await launchChromium();
    startedParts.push({ stop: () => browser.close() });
    const apiUrl = options.apiUrl ?? (await startPart(startTemporaryServer(options)));
    const bundlerUrl =
      options.previewUrl ??
      (await startPart(startPreviewBundler({ port: await findFreePort(), apiUrl })));
    const previewUrl = await startPart(startPreviewCache(bundlerUrl));
    return { browser, apiUrl, previewUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
