import { findAccessFaults } from '../e2e/support/accessibility.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { DEAD_END, tour } from './tour.js';

async function visit(phone, path, stage) {
  await phone.page.evaluate((parts) => globalThis.showLink(...parts), [path, stage]);
  await phone.page.waitForURL(({ pathname }) => pathname === path.split('?')[0]);
  await phone.page.evaluate(() => new Promise(requestAnimationFrame));
  await expect(phone.page.getByRole('button').first()).toBeVisible();
  await expect(phone.role('progressbar', 'Loading')).toHaveCount(0);
}

/** Opens one of each kind of menu and picker on the screen. A kind is known by the icon that ends its button. */
async function findPopupFaults(phone) {
  const faults = [];
  const popup = phone.page.getByRole('dialog');
  const openers = phone.page
    .getByRole('button', { disabled: false })
    .and(phone.page.locator('[aria-haspopup]'));
  const icons = (await openers.allTextContents()).map((text) => [...text].at(-1));
  for (const icon of new Set(icons)) {
    await openers.nth(icons.indexOf(icon)).click();
    const close = popup.getByRole('button', { name: 'Close', exact: true });
    await close.click({ trial: true });
    faults.push(...(await findAccessFaults(phone)));
    await close.click();
    await expect(popup).toHaveCount(0);
  }
  return faults;
}

for (const person of tour) {
  test(`every screen of the ${person.who} opens by its link, and is accessible in both themes`, async ({
    openPhone,
  }) => {
    const phone = await openPhone(person.email && person, '/', { keepsAccount: true });
    await expect(phone.page.getByRole('button').first()).toBeVisible();
    const faults = [];
    for (const path of person.paths) {
      await visit(phone, path, person.stage);
      const found = [
        ...(await phone.text(DEAD_END).allTextContents()),
        ...(await findAccessFaults(phone)),
        ...(await findPopupFaults(phone)),
      ];
      faults.push(...found.map((fault) => `${path} – ${fault}`));
    }
    await phone.quit();
    expect(faults).toEqual([]);
  });
}
