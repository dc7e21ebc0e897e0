export const ROLES = ['admin', 'coach', 'captain', 'treasurer', 'goalie', 'external'];

const GRANTED_TO = {
  manageTeam: ['admin'],
  manageEvents: ['admin', 'coach'],
  scoreGames: ['admin', 'coach'],
  importData: ['admin', 'coach'],
  editLineup: ['admin', 'coach', 'captain'],
  manageFinances: ['admin', 'treasurer'],
};

/** Whether the account's own roles grant it. Enough for reading, also on an archived team. */
export const isGranted = (access, teamId, permission) =>
  GRANTED_TO[permission].some((role) => access.teams[teamId]?.roles.includes(role));

/** Whether the account may change things now: an archived team is read-only. */
export const can = (access, teamId, permission) =>
  isGranted(access, teamId, permission) && !access.teams[teamId].archived;

export const spotIsGranted = (spot, permission) =>
  GRANTED_TO[permission].some((role) => spot.roles.includes(role));

/** A member or a member's guardian, but not an external player. */
export const isMember = (access, teamId) => access.teams[teamId]?.level === 'member';
