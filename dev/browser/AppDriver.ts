import type { ParseKeys } from 'i18next';
import escapeRegExp from 'lodash/escapeRegExp';
import type { FileChooser, Locator, Page } from 'playwright-core';

import type { Settings } from '~/stores/settingsStore';

import type { ApiFault } from '../device/devicePage';
import { getResponseBody, type ApiClient } from '../serverClient';

const LONG_PRESS_DURATION_MS = 700;

/** Interpolation values. A placeholder without a value matches any text. */
type Values = Record<string, string | number>;

type InputFiles = Parameters<FileChooser['setFiles']>[0];

/** Operates the app in one page. Controls are named by translation key, so any language works. */
export class AppDriver {
  constructor(
    readonly page: Page,
    /** Calls the server as the signed-in user. */
    readonly api: ApiClient,
    private readonly apiUrl: string,
  ) {}

  waitUntilIdle(): Promise<void> {
    return this.page.evaluate(() => window.deviceAutomation?.waitUntilIdle());
  }

  /** Finds the topmost visible element whose label, placeholder or text matches `text`. */
  locateText(text: string | RegExp): Locator {
    const { page } = this;
    return page
      .getByLabel(text)
      .or(page.getByPlaceholder(text))
      .or(page.getByText(text))
      .filter({ visible: true })
      .last();
  }

  async locate(key: ParseKeys, values: Values = {}): Promise<Locator> {
    return this.locateText(await this.getTextPattern(key, values));
  }

  async tap(key: ParseKeys, values?: Values): Promise<void> {
    await this.tapText(await this.getTextPattern(key, values));
  }

  /** For text that is data, such as a scientific name. A string matches as a substring. */
  async tapText(text: string | RegExp): Promise<void> {
    await this.locateText(text).click();
    await this.waitUntilIdle();
  }

  async longPress(key: ParseKeys): Promise<void> {
    await (await this.locate(key)).click({ delay: LONG_PRESS_DURATION_MS });
    await this.waitUntilIdle();
  }

  async fill(key: ParseKeys, text: string): Promise<void> {
    const name = await this.getTextPattern(key);
    const fields = this.page.getByLabel(name).or(this.page.getByPlaceholder(name));
    await fields.and(this.page.locator('input:visible, textarea:visible')).last().fill(text);
    await this.waitUntilIdle();
  }

  /** Scrolls the element to the top of its scroll view. */
  async scrollTo(key: ParseKeys, values?: Values): Promise<void> {
    await (await this.locate(key, values)).evaluate((element) => element.scrollIntoView());
    await this.waitUntilIdle();
  }

  /** Taps the control named by `key`, and answers the picker that it opens with `files`. */
  async pickFiles(key: ParseKeys, files: InputFiles): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(key)]);
    await fileChooser.setFiles(files);
    await this.waitUntilIdle();
  }

  /** Like `pickFiles`, with photos of the server's sample observations. */
  async pickSamplePhotos(key: ParseKeys, photoCount: number, taxon = 'birds'): Promise<void> {
    const { items } = await getResponseBody(
      this.api.GET('/observations', { params: { query: { taxon, limit: 100 } } }),
    );
    const photoKeys = items.flatMap((observation) => observation.photoKeys).slice(0, photoCount);
    const files = photoKeys.map(async (photoKey) => {
      const response = await this.page.request.get(`${this.apiUrl}/media/${photoKey}`);
      return { name: `${photoKey}.jpg`, mimeType: 'image/jpeg', buffer: await response.body() };
    });
    await this.pickFiles(key, await Promise.all(files));
  }

  async navigate(route: string, params?: object): Promise<void> {
    await this.page.evaluate(
      (target) => window.deviceAutomation?.navigate(target.route, target.params),
      { route, params },
    );
    await this.waitUntilIdle();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate((value) => window.deviceControls?.setOnline(value), isOnline);
    await this.waitUntilIdle();
  }

  async switchToMobileData(): Promise<void> {
    await this.page.evaluate(() => window.deviceControls?.switchToMobileData());
    await this.waitUntilIdle();
  }

  /** Replaces the session's token with one that the server rejects. */
  async expireSession(): Promise<void> {
    const user = await getResponseBody(this.api.GET('/me'));
    await this.page.evaluate(
      (credentials) => window.deviceAutomation?.runtime.services.session.signIn(credentials),
      { user, token: 'expired-token' },
    );
    await this.waitUntilIdle();
  }

  async setApiFault(fault: ApiFault | undefined): Promise<void> {
    await this.page.evaluate((value) => window.deviceControls?.setApiFault(value), fault);
  }

  async updateSettings(settings: Partial<Settings>): Promise<void> {
    await this.page.evaluate(
      (value) => void window.deviceAutomation?.runtime.settingsStore.setState(value),
      settings,
    );
    await this.waitUntilIdle();
  }

  private async getTextPattern(key: ParseKeys, values: Values = {}): Promise<RegExp> {
    const text = await this.page.evaluate(
      (message) => window.deviceAutomation?.translate(message.key, message.values) ?? message.key,
      { key: String(key), values },
    );
    const literalParts = text.split(/\{\{.*?\}\}/).map(escapeRegExp);
    return new RegExp(`^${literalParts.join('.+')}$`);
  }
}
