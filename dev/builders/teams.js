import { randomUUID } from 'node:crypto';
import { suggestAbbr, TEAM_COLORS } from '@rinkday/domain';

/** Returns the team with its `admin`, who now has a `spotId`. */
export async function foundTeam(founder, { name = 'Ice Owls', ...overrides } = {}) {
  const fields = {
    name,
    abbr: suggestAbbr(name),
    colorPrimary: TEAM_COLORS.blue,
    currency: 'CAD',
    timeZone: 'America/Toronto',
    adult: true,
    ...overrides,
  };
  const { teamId, spotId } = await founder.call('teams.create', { teamId: randomUUID(), ...fields });
  return { ...fields, id: teamId, admin: { ...founder, spotId } };
}

export const inviteTo = (team, fields) =>
  team.admin.call('teams.invite', {
    inviteId: randomUUID(),
    teamId: team.id,
    channel: 'sms',
    target: 'A friend',
    ...fields,
  });

/** Returns the person with their `spotId`. A `guardian` accepts for a child. */
export async function joinTeam(
  team,
  person,
  { role = null, jersey, plays = true, spotId = null, guardian = person } = {},
) {
  const { code } = await inviteTo(team, { role, spotId });
  const joined = await guardian.call('teams.redeemInvite', { code, forUserId: person.id, plays });
  if (jersey !== undefined) {
    const fields = {
      jersey,
      plays,
      position: role === 'goalie' ? 'G' : person.position,
      roles: role ? [role] : [],
    };
    await team.admin.call('teams.updateSpot', { teamId: team.id, spotId: joined.spotId, ...fields });
  }
  return { ...person, spotId: joined.spotId };
}

/** A player with no account. Returns `{ spotId }`. */
export const addSpot = (team, fields) =>
  team.admin.call('teams.addSpot', { spotId: randomUUID(), teamId: team.id, position: 'F', ...fields });
