import { randomUUID } from 'node:crypto';
import { dayOf, inZone, shiftDay, teamsOfFixture } from '@rinkday/domain';
import {
  enterLeague,
  enterScore,
  enterWin,
  foundLeague,
  nameTeams,
  planSeason,
  publishStage,
  seriesFixtures,
} from '../builders/leagues.js';
import { playLikelyGame } from '../builders/likelyGame.js';

const OTHER_TEAMS = ['Harbour Yetis', 'Pond Herons', 'Mill Moose', 'Arctic Foxes'];
const RESULTS = '4-2 1-3 3-2-OT 5-1 2-4 2-3-SO 3-0 2-5 4-3 1-2 6-2 4-3-OT 0-2 3-1 2-1'.split(' ');
const OWLS_RESULTS = [
  [4, 2],
  [2, 3],
  [5, 1],
  [3, 0],
  [4, 3],
];
const PLAYOFFS = { type: 'playoffs', teamCount: 4, bestOf: 3 };

const ARTICLES = [
  {
    title: 'Neck guards are required from next month',
    body: 'The rink asks every skater to wear a neck guard, in warm-ups too. Referees will send anyone without one to the bench.\n\nThe pro shop has them at cost for league players.',
  },
  {
    title: 'Halfway there: the race for the top four',
    body: 'Everyone has now met once, and the second round starts this week with home and away turned round.\n\nThe top four go to the playoffs. Semi-finals and the final are best of three, on our usual ice at Larch Arena.',
  },
];

/** League night is three days from today, clear of tonight's friendly. */
function slotsFrom(today) {
  const { weekday } = inZone(shiftDay(today, { days: 3 }), 'utc');
  return ['18:30', '20:15', '22:00'].map((time) => ({ weekday, time, rink: 'Larch Arena' }));
}

function enterCannedResult(season, fixture, index) {
  const [home, away, decidedIn = 'regulation'] = RESULTS[index % RESULTS.length].split('-');
  return enterScore(season, fixture, Number(home), Number(away), { decidedIn });
}

function scoreOwlsGame(server, league, { gameId, homeTeamId, matchday }, owlsId) {
  const result = OWLS_RESULTS[matchday - 1];
  const [home, away] = homeTeamId === owlsId ? result : result.toReversed();
  return playLikelyGame(server, { id: gameId }, league.organizer, { score: { home, away }, seed: matchday });
}

async function playLastSeason(server, league, teams, today) {
  const season = await planSeason(server, league, teams, {
    name: 'Founders Cup',
    firstDay: shiftDay(today, { weeks: -32 }),
    lastDay: shiftDay(today, { weeks: -20 }),
    slots: slotsFrom(today),
    stages: [{ type: 'groups', groupCount: 2 }, PLAYOFFS],
  });
  for (const [index, fixture] of (await publishStage(season)).entries())
    await enterCannedResult(season, fixture, index);

  await publishStage(season, 1);
  // Who wins each game: 0 is the higher seed.
  for (const [seriesId, winners] of Object.entries({ '1-0': [0, 0], '1-1': [1, 1], '2-0': [0, 1, 0] })) {
    const fixtures = await seriesFixtures(season, seriesId);
    for (const [index, winner] of winners.entries())
      await enterWin(season, fixtures[index], teamsOfFixture(fixtures[0])[winner], [3 + index, 1 + winner]);
  }
  return season;
}

async function playHalfASeason(server, league, teams, today) {
  const season = await planSeason(server, league, teams, {
    name: 'Season 2',
    firstDay: shiftDay(today, { weeks: -5 }),
    slots: slotsFrom(today),
    stages: [{ type: 'regular', rounds: 2 }, PLAYOFFS],
  });
  const [{ id: owlsId }] = teams;
  const played = (await publishStage(season)).filter(({ day }) => day < today);
  for (const [index, fixture] of played.entries()) {
    if (teamsOfFixture(fixture).includes(owlsId)) await scoreOwlsGame(server, league, fixture, owlsId);
    else await enterCannedResult(season, fixture, index);
  }
  return season;
}

/** Adds `league` and its `seasons`: `last`, which has a champion, and `current`, which is half played. */
export async function seedLeagues(server, { people, teams: { owls, blades } }) {
  const league = await foundLeague(people.organizer, { timeZone: owls.timeZone });
  const teams = [
    await enterLeague(league, owls),
    await enterLeague(league, blades),
    ...(await nameTeams(league, OTHER_TEAMS)),
  ];
  const today = dayOf(server.contextFor().now, league.timeZone);
  const last = await playLastSeason(server, league, teams, today);
  const current = await playHalfASeason(server, league, teams, today);
  for (const article of ARTICLES) {
    const fields = { ...article, articleId: randomUUID(), leagueId: league.id, published: true };
    await people.organizer.call('leagues.saveArticle', fields);
  }
  return { league, seasons: { last, current } };
}
