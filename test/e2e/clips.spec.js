import { addClip } from '../../dev/builders/chat.js';
import { daysFromToday, scheduleEvent } from '../../dev/builders/events.js';
import { play, playGame } from '../../dev/builders/games.js';
import { addSpot, foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { expect, test } from './support/fixtures.js';
import { sampleVideo } from './support/sampleFiles.js';

async function arrange(server) {
  const team = await foundTeam(await server.signUp());
  const { spotId } = await addSpot(team, { typedName: 'Ana Lind', jersey: 7 });
  const { gameId } = await scheduleEvent(server, team, {
    type: 'game',
    opponentName: 'Pond Herons',
    day: daysFromToday(team, -1),
  });
  await playGame(server, { id: gameId }, team.admin, { plays: [play.goal('home', '1 7:12', spotId)] });
  return { team, spotId, gameId };
}

const clipsOf = async (server, gameId) =>
  (await server.db.collection('clips').where('gameId', '==', gameId).get()).docs.map((clip) => clip.data());

test('a 61-second clip is refused, and a cancelled or failed upload is tried again', async ({
  server,
  openPhone,
}) => {
  const { team, gameId } = await arrange(server);
  const phone = await openPhone(team.admin, `/games/${gameId}/new-clip`, { standIns: { uploadMs: 600_000 } });
  await phone.pickFile('Choose a video', sampleVideo('61-seconds'));
  await expect(phone.text('That video is 61 seconds long. The limit is 60 seconds.')).toBeVisible();

  await phone.pickFile('Choose a video', sampleVideo('first'));
  await phone.type('Game minute', '34');
  await phone.tap('Upload clip');
  await phone.tap('Cancel upload');
  await phone.setStandIns({ uploadMs: 0, uploadFails: true });
  await phone.tap('Upload clip');
  await expect(phone.text('The upload failed. Please try again.')).toBeVisible();
  expect(await clipsOf(server, gameId)).toEqual([]);

  await phone.setStandIns({ uploadFails: false });
  await phone.tap('Try again');
  await expect(phone.text('Clip added')).toBeVisible();
  expect(await clipsOf(server, gameId)).toMatchObject([{ minute: '34', durationSec: 1 }]);
});

test('clips show on the match, the profile and the schedule, and play in turn', async ({
  server,
  openPhone,
}) => {
  const { team, spotId, gameId } = await arrange(server);
  const phone = await openPhone(team.admin, `/games/${gameId}`);
  await phone.tap(/^Add a clip\s*Caught/);
  await phone.pickFile('Choose a video', sampleVideo('second'));
  await phone.type('Game minute', '50');
  await phone.tap('Upload clip');
  await phone.tap('Add a clip of this goal');
  await phone.pickFile('Choose a video', sampleVideo('first'));
  await phone.tap('Upload clip');
  await expect(phone.button(/^Play the clip/)).toHaveText([/7:12.*Ana Lind/, /50′/]);

  await phone.open(`/teams/${team.id}/players/${spotId}`);
  await expect(phone.button(/^Play the clip/)).toHaveText([/7:12/]);

  await phone.open(`/teams/${team.id}?tab=events`);
  await phone.tap('Past', 'radio');
  await phone.page.evaluate(() => {
    globalThis.playedToEnd = new Set();
    document.addEventListener('ended', ({ target }) => globalThis.playedToEnd.add(target.src), true);
  });
  await phone.tap('Play highlights');
  await expect.poll(() => phone.page.evaluate(() => globalThis.playedToEnd.size)).toBe(2);
  await expect(phone.text('Clip 2 of 2')).toBeVisible();
});

test('a reported clip is removed by an admin, and the empty reel offers to add one', async ({
  server,
  openPhone,
}) => {
  const { team, gameId } = await arrange(server);
  const uploader = await joinTeam(team, await server.signUp());
  await addClip(server, { game: { id: gameId, teamIds: [team.id] }, team, uploader });
  const phone = await openPhone(team.admin, `/games/${gameId}/clips`);
  await phone.tap('More options');
  await phone.tap('Report');
  await phone.tap('Inappropriate content');
  await expect(phone.text('Reported. Thank you.')).toBeVisible();

  await phone.open(`/teams/${team.id}/reports`);
  await phone.tap('Remove clip');
  await expect(phone.text('All clear')).toBeVisible();
  await phone.open(`/games/${gameId}/clips`);
  await phone.tap('Add a clip');
  await expect(phone.button('Choose a video')).toBeVisible();
});
