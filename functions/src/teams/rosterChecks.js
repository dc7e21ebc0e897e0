import { hasAccount, isActive, Refusal, ROSTER_LIMIT } from '@rinkday/domain';
import { unionBy } from 'es-toolkit';
import { requireFound } from '../core/index.js';
import { readRoster } from '../people/index.js';

export async function requireSpot(draft, { teamId, spotId }) {
  const spot = await draft.get('memberships', spotId);
  return requireFound(spot?.teamId === teamId && spot);
}

export async function requireRoom(draft, teamId, newcomers = 1) {
  const roster = await draft.get('rosters', teamId);
  if (Object.values(roster?.spots ?? {}).filter(isActive).length + newcomers > ROSTER_LIMIT) {
    throw new Refusal('teams:refusal.rosterFull', { params: { limit: ROSTER_LIMIT } });
  }
}

/** Who remains without this spot: whether any person does, and whether one of them can sign in as admin. */
export async function whoRemains(context, draft, spot) {
  const roster = await readRoster(context, spot.teamId, draft.transaction);
  // An admin's child may be leaving in the same commit.
  const drafted = (await draft.changesTo('memberships')).map(({ after }) => after);
  const spots = unionBy(drafted, roster, ({ id }) => id);
  const others = spots.filter((other) => other.id !== spot.id && other.userId && isActive(other));
  const admins = await Promise.all(
    others.filter((other) => other.roles.includes('admin')).map((other) => draft.get('users', other.userId)),
  );
  return { anyone: others.length > 0, anAdmin: admins.some((admin) => admin && hasAccount(admin)) };
}

export async function refuseLastAdmin(draft, teamId) {
  const team = await draft.get('teams', teamId);
  throw new Refusal('teams:refusal.lastAdmin', { params: { team: team.name } });
}
