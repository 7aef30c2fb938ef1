import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. */
async function accessFaults(tags) {
  const { violations } = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs in the page. */
function layoutFaults() {
  const SMALLEST_TARGET = 44;
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
    );
  const describe = (fault) => (element) => `${fault}: ${element.outerHTML.slice(0, 200)}`;

  const roles = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]`);
  const small = shown(`a, button, input, textarea, ${roles}`).filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < SMALLEST_TARGET;
  });
  // Screens scroll inside the page, where a sideways overflow is cut off instead of widening it.
  const overflowing = shown('html, body, main, div').filter((box) => {
    const { overflowX, overflowY } = getComputedStyle(box);
    const mustFit = box.tagName !== 'DIV' || (overflowY === 'auto' && overflowX === 'hidden');
    return mustFit && box.scrollWidth > box.clientWidth + 1;
  });
  return [...small.map(describe('small target')), ...overflowing.map(describe('sideways overflow'))];
}

/**
 * Holds what is on screen to WCAG 2.2 AA, to targets of 44 px and to the page's width. With SCREENSHOTS set to a
 * folder, it also saves a picture there.
 */
export async function inspect(page, name) {
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  // A fade that is still under way reads as low contrast, so a finding has to last.
  await expect(async () => {
    const findings = await page.evaluate(accessFaults, WCAG_22_AA);
    expect([...findings, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
  }).toPass({ timeout: 10_000 });
}
