import { answerEvent, daysFromToday, scheduleEvent } from '../../dev/builders/events.js';
import { addChild } from '../../dev/builders/family.js';
import { chargeMembers, manageKitty } from '../../dev/builders/finances.js';
import { addGame, play, playGame } from '../../dev/builders/games.js';
import { addSpot, foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { expect, test } from './support/fixtures.js';
import { readQrCode } from './support/readQrCode.js';

const GERMAN_IBAN = 'DE89370400440532013000';
const CZECH_IBAN = 'CZ5855000000001265098001';

const financesOf = (team) => `/teams/${team.id}?tab=finances`;
const balanceOn = (phone) => phone.text('Balance').locator('xpath=following-sibling::*[1]');
const codeOn = (phone) => readQrCode(phone.role('img', 'Payment QR code'));

test('Acceptance 11, finances: a charge of 20.00 is paid, and the balance rises by 20.00', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp(), { currency: 'EUR' });
  const theo = await joinTeam(team, await server.signUp(), { role: 'treasurer' });
  const jules = await joinTeam(team, await server.signUp({ displayName: 'Jules Roy' }));
  const [treasurer, member] = await Promise.all([openPhone(theo, financesOf(team)), openPhone(jules)]);

  await treasurer.tap('Add details');
  await treasurer.type('Account holder', 'Ice Owls e.V.');
  await treasurer.type('IBAN', 'DE89 3704 0044 0532 0130 01');
  await treasurer.tap('Save');
  await expect(treasurer.text(/isn't a valid IBAN/)).toBeVisible();
  await treasurer.type('IBAN', 'de89 3704 0044 0532 0130 00');
  await treasurer.tap('Save');

  await treasurer.tap('New charge');
  await treasurer.type('What for', 'Ice time');
  await treasurer.type('Amount', '20.00');
  await treasurer.tap('Jules Roy', 'checkbox');
  await treasurer.tap('Charge');

  await member.tap('Open charges €20.00');
  await member.tap('Pay €20.00');
  const payload = `BCD\n002\n1\nSCT\n\nIce Owls e.V.\n${GERMAN_IBAN}\nEUR20.00\n\n\nOWL 1001 Ice time`;
  expect(await codeOn(member)).toBe(payload);
  const { content } = await member.share('Share code');
  expect(await readQrCode({ screenshot: () => Buffer.from(content, 'base64') })).toBe(payload);
  await member.tap("I've paid");
  await expect(member.button(/Ice time.*Unconfirmed/)).toBeVisible();

  await expect(balanceOn(treasurer)).toHaveText('€0.00');
  await treasurer.tap('Confirm €20.00 from Jules Roy');
  await expect(member.button(/Ice time.*€20.00 Paid/)).toBeVisible();
  await expect(balanceOn(treasurer)).toHaveText('€20.00');
  await treasurer.tap('Ledger');
  await expect(treasurer.button(/Ice time Jules Roy.*\+€20.00/)).toHaveCount(1);
});

test('a parent on a German phone pays each team in its own currency and its own way', async ({
  server,
  openPhone,
}) => {
  const [founder, parent] = await Promise.all([server.signUp(), server.signUp()]);
  const child = await addChild(parent);
  async function owe(name, currency, person, amountMinor, details) {
    const team = await foundTeam(founder, { name, currency });
    if (details) await manageKitty(team, 'savePaymentDetails', { payee: name, ...details });
    const { spotId } = await joinTeam(team, person, { guardian: parent });
    await chargeMembers(team, [{ spotId }], { amountMinor });
    return { teamId: team.id, spotId };
  }
  await owe('Eisbären', 'EUR', child, 125000, { iban: GERMAN_IBAN });
  const sovy = await owe('Sovy', 'CZK', child, 48050, { iban: CZECH_IBAN });
  await owe('Owls', 'CAD', parent, 2500, { link: 'paypal.me/NAME' });
  await owe('Cranes', 'JPY', parent, 1000);

  const phone = await openPhone(parent, '/charges', {
    locale: 'de-DE',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(phone.text(/^To pay in/)).toHaveCount(4);
  await expect(phone.role('heading', 'Eisbären · Zoé Tran')).toBeVisible();

  await phone.tap('Pay 1.250,00 €');
  expect(await codeOn(phone)).toContain(`\nEisbären\n${GERMAN_IBAN}\nEUR1250.00\n`);
  await phone.tap(/^Copy .*, IBAN$/);
  await expect(phone.text('Copied')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(GERMAN_IBAN);
  await expect(phone.button('Copy 1250,00, Amount')).toBeVisible();
  await phone.tap('Back');

  await phone.tap(/^Pay 480,50/);
  expect(await codeOn(phone)).toBe(
    `SPD*1.0*ACC:${CZECH_IBAN}*AM:480.50*CC:CZK*MSG:SOV 1001 Ice time*RN:Sovy*X-VS:1001`,
  );
  await phone.tap('Back');

  await phone.tap(/^Pay 25,00/);
  expect(await codeOn(phone)).toBe('https://paypal.me/NAME/25.00CAD');
  // Notes the address instead of going there.
  await phone.page.evaluate(() => void (globalThis.open = (url) => (globalThis.openedUrl = url)));
  await phone.tap('Card', 'radio');
  await phone.tap('Open payment page');
  const openedUrl = () => phone.page.evaluate(() => globalThis.openedUrl);
  await expect.poll(openedUrl).toBe('https://paypal.me/NAME/25.00CAD');
  await phone.tap('Back');

  await phone.tap('Pay 1.000 ¥');
  await expect(phone.text(/Pay the treasurer directly/)).toBeVisible();
  await phone.tap('Back');

  await founder.call('teams.removeSpot', sovy);
  await expect(phone.text(/from a former team/)).toBeVisible();
  await expect(phone.role('heading', 'Sovy · Zoé Tran')).toBeVisible();
  await expect(phone.button(/^Ice time.*480,50/)).toBeVisible();
});

test('the ice bill is split among those who came, and mistakes are voided and reversed', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp(), { currency: 'GBP' });
  const practice = await scheduleEvent(server, team, { day: daysFromToday(team, -2) });
  for (const typedName of ['Ana Lind', 'Ken Ito', 'Sam Hale'])
    await answerEvent(practice, await addSpot(team, { typedName }), 'in', { by: team.admin });

  const phone = await openPhone(team.admin, financesOf(team));
  await phone.tap('New charge');
  await expect(phone.text(/^Nobody chosen yet/)).toBeVisible();
  await phone.type('Amount', '-100');
  await phone.tap('A total to split', 'radio');
  await phone.tap('Attendees…');
  await phone.tap(/^Practice.*3 attended/);
  await phone.tap('Charge');
  await expect(phone.text('Enter an amount above zero.')).toBeVisible();
  await phone.type('Amount', '100,00');
  await expect(phone.text('3 chosen · £33.33 or £33.34 each, £100.00 in all')).toBeVisible();
  await phone.tap('Charge');
  await expect(phone.text('Members still owe £100.00')).toBeVisible();

  await phone.tap('Ken Ito No account £33.33');
  await phone.tap(/^Practice/);
  await phone.tap('Void charge');
  await phone.role('dialog', 'Void this charge?').getByRole('button', { name: 'Void charge' }).click();
  await expect(phone.text('Void')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Ana Lind No account £33.34');
  await phone.tap('Record payment of £33.34');
  await phone.tap('Another amount or day…');
  await phone.type('Amount', '20');
  await phone.tap('Save');
  await expect(phone.button(/£20.00 of £33.34 paid.*£13.34 Open/)).toBeVisible();
  await phone.tap('Record payment of £13.34');
  await phone.tap('Cash');
  await expect(phone.text('No open charges')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Ledger');
  await phone.tap('Add entry');
  await phone.type('Amount', '1 250,50');
  await phone.tap('Ice time', 'radio');
  await phone.tap('Save');
  await expect(balanceOn(phone)).toHaveText('-£1,217.16');
  await phone.tap(/^Ice time.*-£1,250.50/);
  await phone.tap('Reverse entry');
  await phone.role('dialog', 'Reverse this entry?').getByRole('button', { name: 'Reverse entry' }).click();
  await expect(balanceOn(phone)).toHaveText('£33.34');
  await expect(phone.button(/^Ice time Revers/)).toHaveCount(2);
  await phone.tap('Member payments', 'radio');
  await expect(phone.button(/£/)).toHaveText([/Ana Lind.*\+£13.34/, /Ana Lind.*\+£20.00/]);
});

test('the price list fills a charge in, and a priced hat trick is suggested', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp({ displayName: 'Dana Voss' }), { currency: 'GBP' });
  const phone = await openPhone(team.admin, financesOf(team));
  await phone.tap('Price list');
  await phone.tap(/^Hat trick.*Off/);
  await phone.type('Amount', '10');
  await phone.tap('Save');
  await phone.tap('Add an item');
  await phone.type('Name', 'Late');
  await phone.type('Amount', '2,5');
  await phone.tap('Save');
  await expect(phone.button('Late £2.50')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('New charge');
  await phone.tap('Late', 'radio');
  await phone.tap('Everyone');
  await phone.tap('Charge');
  const plays = [1, 2, 3].map((period) => play.goal('home', `${period} 05:00`, team.admin.spotId));
  await playGame(server, await addGame(server, { home: team }), team.admin, { plays });
  await phone.tap('Charge Dana Voss: Hat trick');
  await expect(phone.button('Dana Voss £12.50')).toBeVisible();
  await expect(phone.text('Suggested charges')).toBeHidden();
  await phone.tap('Charges');
  await expect(phone.button(/Dana Voss/)).toHaveText([/Hat trick/, /Late/]);
});
