import { shiftDay } from '../common/index.js';
import { DEFAULT_GAME_RULES } from '../games/index.js';
import { playsInLeague, teamsOfLeague } from './league.js';

export const SEASON_DEFAULTS = {
  pointSystem: '3-2-1-0',
  tieBreak: 'wins',
  rules: DEFAULT_GAME_RULES,
  blackoutDays: [],
  gameMinutes: 60,
  lateFrom: '22:00',
  allowTwiceADay: false,
};

export const suggestStage = (type, teamCount) => ({
  type,
  teamCount: type === 'playoffs' && teamCount > 4 ? 4 : null,
  rounds: type === 'regular' ? 2 : 1,
  groupCount: 2,
  bestOf: 3,
});

/** The name is "2027" or "2027–28". */
function namedWindow(firstDay, lastDay) {
  const [from, to] = [firstDay, lastDay].map((day) => day.slice(0, 4));
  return { firstDay, lastDay, name: from === to ? from : `${from}–${to.slice(2)}` };
}

/** What the form of a first season starts with. Only its ice is left to fill in. */
export function suggestSeason(league, today) {
  const teamIds = teamsOfLeague(league).map(({ id }) => id);
  const firstDay = shiftDay(today, { weeks: 1 });
  return {
    ...SEASON_DEFAULTS,
    ...namedWindow(firstDay, shiftDay(firstDay, { months: 7 })),
    teamIds,
    stages: ['regular', 'playoffs'].map((type) => suggestStage(type, teamIds.length)),
    slots: [],
  };
}

/** The same season in the next year that is not over, on the same weekdays, with the teams that are still there. */
export function suggestNextSeason(league, previous, today) {
  const [firstDay, lastDay] = [previous.firstDay, previous.lastDay].map((day) =>
    shiftDay(day, { weeks: 52 }),
  );
  const teamIds = previous.teamIds.filter((teamId) => playsInLeague(league, teamId));
  const { state, ...settings } = previous;
  const next = { ...settings, ...namedWindow(firstDay, lastDay), teamIds, blackoutDays: [] };
  return lastDay < today ? suggestNextSeason(league, next, today) : next;
}
