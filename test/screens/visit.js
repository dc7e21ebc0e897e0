import { expect } from '@playwright/test';

export async function signInForTour(openPhone, person, options) {
  const phone = await openPhone(null, '/', { ...options, keepsAccount: true });
  if (person.email) await phone.signIn(person);
  return phone;
}

/** Starts the app on a link, and waits until nothing is loading. */
export async function visit(phone, path) {
  await phone.open(path);
  await expect(phone.page.getByRole('button').first()).toBeVisible();
  await expect(phone.role('progressbar', 'Loading')).toHaveCount(0);
}
