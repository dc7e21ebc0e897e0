import { uniq } from 'es-toolkit/array';
import { inZone } from '../common/index.js';

const HAT_TRICK_GOALS = 3;

/** The hat tricks and shutouts of a team in a game's summary, as `{ systemCode, spotId }`. None until it is final. */
export function featsIn(summary, teamId) {
  if (summary.state !== 'final') return [];
  const achievers = (systemCode, lines, achieved) =>
    Object.entries(lines)
      .filter(([, line]) => line.teamId === teamId && achieved(line))
      .map(([spotId]) => ({ systemCode, spotId }));
  return [
    ...achievers('hatTrick', summary.players, (line) => line.goals >= HAT_TRICK_GOALS),
    ...achievers('shutout', summary.goalies, (line) => line.shutout),
  ];
}

/** The birthday that falls from `firstDay` to `lastDay`, if any. In a common year, 29 February's is the 28th. */
export const birthdayWithin = (birthDate, firstDay, lastDay) =>
  uniq([lastDay, firstDay].map((day) => Number(day.slice(0, 4))))
    .map((year) => inZone(birthDate, 'utc').set({ year }).toISODate())
    .find((birthday) => firstDay <= birthday && birthday <= lastDay) ?? null;
