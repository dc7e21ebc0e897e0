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

async function findSeriousFaults(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('.bg-ground:visible').first()).toHaveCSS(
    'background-color',
    colord(colors[colorScheme].ground).toRgbString(),
  );
  const violations = await page.evaluate(async () => {
    const onTop = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document;
    return (await globalThis.axe.run(onTop, { resultTypes: ['violations'], preload: false })).violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
}

/** What axe finds serious in either theme, and the targets under 44 points, on the screen or its open sheet. */
export async function findAccessFaults({ page }) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  return uniq([
    ...(await findSeriousFaults(page, 'light')),
    ...(await findSeriousFaults(page, 'dark')),
    ...(await findSmallTargets(page)),
  ]);
}
