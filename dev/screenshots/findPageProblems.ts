import type axe from 'axe-core';
import type { Page } from 'playwright-core';

import englishMessages from '~/i18n/locales/en.json';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

const KEY_GROUPS = Object.keys(englishMessages).join('|');
const RAW_TEXT_PATTERN = new RegExp(`\\b(${KEY_GROUPS})\\.[a-z][\\w.]+|\\{\\{.*?\\}\\}`, 'g');

/** Finds translation keys and unfilled placeholders in the visible text and in labels. */
export async function findRawKeys(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel);
    return [document.body.innerText, ...labels].join('\n');
  });
  return [...new Set(text.match(RAW_TEXT_PATTERN))].map((key) => `raw key: ${key}`);
}

/** Finds visible text that crosses the left or right edge of the screen. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInPannableView(element: Element | null): boolean {
      if (!element) return false;
      const isScrollable = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
      const isMap = element.matches('.maplibregl-map');
      return isScrollable || isMap || isInPannableView(element.parentElement);
    }

    function crossesScreenEdge(element: Element): boolean {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 && right > 0) || (right > innerWidth + 1 && left < innerWidth);
    }

    // react-native-web gives each outermost Text a `dir` attribute.
    return [...document.querySelectorAll('#root [dir]')]
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => crossesScreenEdge(element) && !isInPannableView(element))
      .map((element) => `horizontal overflow: ${element.textContent?.slice(0, 60)}`);
  });
}

/** Finds Indic words that are wider than their box, so that a line break falls inside them. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement?.checkVisibility()) continue;
      for (const match of (node.textContent ?? '').matchAll(/[\u0900-\u0D7F\u200C\u200D]+/g)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        if (lineTops.size > 1) brokenWords.add(match[0]);
      }
    }
    return [...brokenWords].map((word) => `broken word: ${word}`);
  });
}

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const results = await page.evaluate(() =>
    window.axe?.run('#root', { resultTypes: ['violations'] }),
  );
  return (results?.violations ?? [])
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `axe ${id} (${nodes.length}): ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`,
    );
}
