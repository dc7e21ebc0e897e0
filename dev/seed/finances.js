import { dayOf, inZone, isActive, isExternal, shiftInstant, usualDueDate } from '@rinkday/domain';
import { writeAll } from '../../functions/src/core/index.js';
import { readRoster } from '../../functions/src/people/index.js';
import { createLocalServer } from '../backend/localServer.js';
import {
  addEntry,
  addPriceItem,
  chargeMembers,
  manageKitty,
  recordPayment,
  setSystemPrices,
} from '../builders/finances.js';

const DUES = 8500;
const PRICES = { 'Monthly dues': DUES, 'Drop-in fee': 2000, 'Late for warm-up': 500, 'Jersey at home': 1000 };

// Besides the dues, from five months ago to last month.
const MONTHS = [
  [
    ['income', 'openingBalance', 64000, 'Carried over'],
    ['expense', 'ice', 96000, 'Larch Arena'],
  ],
  [
    ['expense', 'ice', 118000, 'Larch Arena'],
    ['expense', 'leagueFees', 75000, 'Season entry'],
  ],
  [
    ['expense', 'ice', 104000, 'Larch Arena'],
    ['income', 'sponsors', 80000, 'Northtown Bakery'],
  ],
  [
    ['expense', 'ice', 118000, 'Larch Arena'],
    ['expense', 'equipment', 18450, 'Pucks and tape'],
  ],
  [
    ['expense', 'ice', 88000, 'Larch Arena'],
    ['expense', 'social', 26275, 'Team dinner'],
  ],
];

const playersOf = async (server, team) =>
  (await readRoster(server, team.id))
    .filter((spot) => isActive(spot) && spot.plays && !isExternal(spot))
    .map(({ id, userId }) => ({ spotId: id, userId }));

/** A payment is dated by the server's clock, so earlier months go through a server whose clock is set back. */
async function seedEarlierMonths(server, owls, players) {
  const { now: today } = server.contextFor();
  let now;
  const earlier = createLocalServer({
    projectId: server.auth.app.options.projectId,
    clock: { now: () => now },
  });
  const team = { ...owls, admin: earlier.actAs(owls.admin) };
  try {
    for (const [index, entries] of MONTHS.entries()) {
      now = shiftInstant(today, { months: index - MONTHS.length });
      await recordPayment(team, await chargeDues(team, players, now), { method: 'qr' });
      now = shiftInstant(now, { minutes: 1 });
      for (const [type, category, amountMinor, note] of entries)
        await addEntry(team, { type, category, amountMinor, note, date: dayOf(now, team.timeZone) });
    }
  } finally {
    await earlier.close();
  }
  const { docs: oldNews } = await server.db.collection('notifications').where('createdAt', '<=', now).get();
  await writeAll(server.db, oldNews, (batch, { ref }) => batch.update(ref, { readAt: now }));
}

const chargeDues = (team, players, now) =>
  chargeMembers(team, players, {
    title: `${inZone(now, team.timeZone).toFormat('LLLL', { locale: 'en' })} dues`,
    amountMinor: DUES,
    dueDate: usualDueDate(team, now),
  });

async function seedOwls(server, owls, people) {
  const { now } = server.contextFor();
  const players = await playersOf(server, owls);
  await manageKitty(owls, 'savePaymentDetails', {
    link: 'pay.example.org/ice-owls',
    instructions: 'Or send an e-Transfer to treasurer@rinkday.test, with the reference as its message.',
  });
  await setSystemPrices(owls, { hatTrick: 1000, shutout: 1000, birthday: 1500 });
  await Promise.all(Object.entries(PRICES).map((item) => addPriceItem(owls, ...item)));
  await seedEarlierMonths(server, owls, players);

  const behind = [people.captain, people.goalie, people.player];
  const others = players.filter(({ userId }) => !behind.some(({ id }) => id === userId));
  const dues = await chargeDues(owls, [...behind, ...others], now);
  await recordPayment(owls, dues.slice(behind.length), { method: 'card' });
  await people.captain.call('finances.reportPayment', {
    teamId: owls.id,
    chargeIds: [dues[0]],
    method: 'qr',
  });

  const dueDate = dayOf(shiftInstant(now, { days: -3 }), owls.timeZone);
  await chargeMembers(owls, [people.player], { title: 'Late for warm-up', amountMinor: 500, dueDate });
  await chargeMembers(owls, [people.admin, people.player, people.spare], {
    title: 'Extra ice on Sunday',
    amountMinor: 10000,
    split: true,
  });
  await addEntry(owls, { category: 'referees', amountMinor: 18000, date: dayOf(now, owls.timeZone) });
}

/** The Owlets keep their kitty in euros, so that the demo has a bank code. The IBAN is the standard's example. */
async function seedOwlets(server, team) {
  const owlets = { ...team, currency: 'EUR' };
  await owlets.admin.call('teams.update', { ...owlets, teamId: owlets.id });
  await manageKitty(owlets, 'savePaymentDetails', {
    payee: 'Owlets Youth Hockey',
    iban: 'DE89370400440532013000',
  });
  await chargeMembers(owlets, await playersOf(server, owlets), { title: 'Skills camp', amountMinor: 4500 });
  return owlets;
}

/** Runs before any game is played, so that hat tricks and shutouts become suggestions. */
export async function seedFinances(server, { people, teams }) {
  const [owlets] = await Promise.all([
    seedOwlets(server, teams.owlets),
    seedOwls(server, teams.owls, people),
  ]);
  return { teams: { ...teams, owlets } };
}
