import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import coreMessages from '@/core/locales/en.json';
import appMessages from '@/src/i18n/locales/en.json';

/** A translation key or placeholder left as it is. An address such as `shop.example.com/x` is neither. */
const RAW_KEY = `(?<![\\w@./-])(${Object.keys({ ...coreMessages, ...appMessages }).join('|')})(\\.(?!example\\b)[a-z]\\w*)+(?![\\w@/-])(?<!\\.(csv|xlsx|pdf|png))|\\{\\{\\w+\\}\\}`;

async function axeFindings(page: Page): Promise<string[]> {
  // Legacy mode checks in the page itself, with no second tab. It only lacks other origins' frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `axe ${id}: ${failureSummary} ${html}`),
    );
}

/** Text and controls that stick out of the screen's sides, other than in a row that scrolls. */
function findOverflow(): string[] {
  const width = document.documentElement.clientWidth;
  const scrolls = (node: Element | null): boolean =>
    node !== null && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrolls(node.parentElement));
  const sticksOut = (node: Element): boolean => {
    const { left, right } = node.getBoundingClientRect();
    return (
      (left < -1 || right > width + 1) &&
      node.checkVisibility({ visibilityProperty: true }) &&
      !node.closest('[aria-hidden=true]') &&
      !scrolls(node.parentElement)
    );
  };
  const hasText = (node: Element) => [...node.childNodes].some((child) => child instanceof Text);
  return [...document.body.querySelectorAll('*')]
    .filter((node) => (hasText(node) || node.matches('button, input, textarea, img')) && sticksOut(node))
    .map((node) => `overflows sideways: ${node.ariaLabel ?? node.textContent?.slice(0, 80)}`)
    .concat(document.documentElement.scrollWidth > width ? 'the page scrolls sideways' : []);
}

function findRawKeys(pattern: string): string[] {
  const labels = [...document.querySelectorAll('[aria-label], [placeholder]')].map(
    (node) => `${node.ariaLabel} ${node.getAttribute('placeholder')}`,
  );
  const found = [document.body.innerText, ...labels].join('\n').match(new RegExp(pattern, 'g'));
  return (found ?? []).map((key) => `raw key: ${key}`);
}

export async function screenFaults(page: Page): Promise<string[]> {
  return [
    ...(await axeFindings(page)),
    ...(await page.evaluate(findOverflow)),
    ...(await page.evaluate(findRawKeys, RAW_KEY)),
  ];
}
