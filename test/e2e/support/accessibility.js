import { expect } from '@playwright/test';
import axe from 'axe-core';
import { colord } from 'colord';
import { uniq } from 'es-toolkit';
import { colors } from '../../../src/shared/theme/tokens.js';

const CONTROLS = ['button', 'radio', 'checkbox', 'switch', 'tab']
  .map((role) => `[role="${role}"]:visible`)
  .join();

const findSmallTargets = (page) =>
  page
    .locator(CONTROLS)
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    );

async function findSeriousFaults(page, colorScheme, options) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('.bg-ground:visible').first()).toHaveCSS(
    'background-color',
    colord(colors[colorScheme].ground).toRgbString(),
  );
  const violations = await page.evaluate(async (given) => {
    const onTop = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document;
    return (await globalThis.axe.run(onTop, { resultTypes: ['violations'], preload: false, ...given }))
      .violations;
  }, options);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
}

/**
 * What axe finds serious in either theme, and the targets under 44 points, on the screen or its open sheet.
 * It leaves the phone in the other theme.
 */
export async function findAccessFaults({ page }) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [shown, other] = isDark ? ['dark', 'light'] : ['light', 'dark'];
  return uniq([
    ...(await findSeriousFaults(page, shown)),
    // The themes differ in nothing but colour.
    ...(await findSeriousFaults(page, other, { runOnly: ['color-contrast', 'link-in-text-block'] })),
    ...(await findSmallTargets(page)),
  ]);
}
