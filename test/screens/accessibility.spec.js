import AxeBuilder from '@axe-core/playwright';
import { colord } from 'colord';
import { colors } from '../../src/shared/theme/tokens.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { DEAD_END, tour } from './tour.js';
import { signInForTour, visit } from './visit.js';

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
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
}

for (const person of tour) {
  test(`every screen of the ${person.who} opens by its link, and is accessible in both themes`, async ({
    openPhone,
  }) => {
    const phone = await signInForTour(openPhone, person);
    const faults = [];
    for (const path of person.paths) {
      await visit(phone, path);
      const found = [
        ...(await findSeriousFaults(phone.page, 'dark')),
        ...(await findSeriousFaults(phone.page, 'light')),
        ...(await findSmallTargets(phone.page)),
        ...(await phone.text(DEAD_END).allTextContents()),
      ];
      faults.push(...[...new Set(found)].map((fault) => `${path} – ${fault}`));
    }
    await phone.quit();
    expect(faults).toEqual([]);
  });
}
