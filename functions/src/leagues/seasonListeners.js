import { omit } from 'es-toolkit';
import { readDoc, readQuery } from '../core/index.js';
import { reviseSeason } from './reviseSeason.js';

/** Reads the game afresh, so that announcements that overtake each other leave its latest result. */
export async function recordResult(context, { game: { id, seasonId } }) {
  if (!seasonId) return;
  await reviseSeason(context, seasonId, async ({ schedule }) => {
    const { state, score, decidedIn, powerPlays } = await readDoc(context.db.doc(`games/${id}`));
    const results = omit(schedule.results, [id]);
    if (state === 'final')
      results[id] = { homeGoals: score.home, awayGoals: score.away, decidedIn, powerPlays };
    return { schedule: { results } };
  });
}

/** Cancels or restores the games of a team that has left the league or come back. */
export async function reviseSeasonsOf(context, { leagueId, teamId }) {
  const unfinished = await readQuery(
    context.db
      .collection('seasons')
      .where('leagueId', '==', leagueId)
      .where('state', 'in', ['draft', 'active']),
  );
  for (const { id, teamIds } of unfinished) if (teamIds.includes(teamId)) await reviseSeason(context, id);
}

/** Finishes any publishing that was cut short. */
export async function catchUpSeasons(context) {
  const behind = await readQuery(context.db.collection('schedules').where('isBehind', '==', true).select());
  for (const { id } of behind) await reviseSeason(context, id);
}
