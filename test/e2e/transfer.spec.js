import { shiftDay } from '@rinkday/domain';
import { range } from 'es-toolkit';
import { daysFromToday } from '../../dev/builders/events.js';
import { addSpot, foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { workbookOf } from '../support/importFiles.js';
import { expect, findInMail, freshEmail, test } from './support/fixtures.js';

const upload = (phone, name, content) =>
  phone.pickFile('Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });

test('a team moves in: 20 players from a workbook, their invites, and 30 games', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp());
  const players = ['Åsa', 'Ben', 'Cleo', 'Dmitri']
    .flatMap((first) => ['Löv', 'Kříž', "O'Dea", 'Ito', 'Roy'].map((last) => [first, last]))
    .map((name, index) => [...name, index + 1, index < 2 ? 'G' : 'LW', freshEmail()]);
  const games = range(30).map((week) => {
    const day = shiftDay(daysFromToday(team, 3), { weeks: week });
    return `${day};9:15 PM;${week % 2 ? `Rivals ${week};OWL` : `OWL;Rivals ${week}`};Larch Arena`;
  });

  const phone = await openPhone(team.admin, `/teams/${team.id}`);
  await phone.tap('More options');
  await phone.tap('Import roster');
  await upload(
    phone,
    'roster.xlsx',
    workbookOf({ Team: [['Our team'], ['First', 'Last', '#', 'Pos', 'Email'], ...players] }),
  );
  await expect(phone.text('Åsa Kříž')).toBeVisible();
  await phone.tap('Import 20 players');
  await phone.tap(/^Invite players/);
  await phone.tap(/Åsa Löv/, 'switch');
  await phone.tap('Send 19 invites');
  await findInMail(players[1].at(-1), /Join with a code/);

  await phone.tap(/^Import schedule/);
  await upload(phone, 'league.csv', ['Date;Time;Home;Away;Rink', ...games].join('\r\n'));
  await expect(phone.role('heading', 'Which team is yours?')).toBeVisible();
  await phone.tap('OWL');
  await phone.tap('Import 30 events');
  await phone.tap('See the events');
  await expect(phone.text('at Rivals 1')).toBeVisible();
  await phone.tap('Roster', 'tab');
  await expect(phone.role('heading', 'Goalies · 2')).toBeVisible();

  const countOf = async (collection) =>
    (await server.db.collection(collection).where('teamId', '==', team.id).get()).size;
  expect(await Promise.all(['memberships', 'invites', 'events'].map(countOf))).toEqual([21, 19, 30]);
});

test('a coach pastes rows, assigns a column and settles the dates, and a lost signal loses nothing', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp());
  const coach = await joinTeam(team, await server.signUp(), { role: 'coach' });
  const phone = await openPhone(coach, `/teams/${team.id}/import-roster`);
  await upload(phone, 'old.csv', Buffer.from('Name\nZoé', 'latin1'));
  await expect(phone.text(/isn't text in the UTF-8 encoding/)).toBeVisible();

  await phone.tap('Paste rows', 'radio');
  await phone.type('Rows', '9\tSam\tBerg\t03/11/2015\n4\t\t\t01/02/2015');
  await phone.setOffline(true);
  await phone.tap('Preview');
  await expect(phone.text(/Can't reach Rinkday/)).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.text(/^Offline/)).toBeHidden();
  await phone.tap('Preview');
  await expect(phone.role('heading', 'What is in each column?')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap("Column 3: Don't import");
  await phone.tap('Last name', 'radio');
  await phone.tap('Use these columns');
  await phone.tap(/^3 November 2015/);
  await expect(phone.text('It has no name.')).toBeVisible();
  await phone.tap(/^Dates/);
  await phone.tap('Back');
  await phone.tap('Import 1 player');
  await phone.tap('See the roster');
  await phone.tap(/Sam Berg/);
  await expect(phone.text('3 Nov 2015')).toBeVisible();
});

test('an exported roster comes back unchanged, and Settings has all of my data', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp());
  await addSpot(team, { typedName: '=1+1' });
  const phone = await openPhone(team.admin, `/teams/${team.id}/export`);
  const { name, content } = await phone.share(/^Roster/);
  expect(content).toContain('"\'=1+1"');

  await phone.open(`/teams/${team.id}/import-roster`);
  await upload(phone, name, content);
  await expect(phone.text(/there is nothing to import/)).toBeVisible();

  await phone.open('/settings');
  const data = await phone.share(/^Download my data/);
  expect(JSON.parse(data.content).profile.email).toBe(team.admin.email);
});
