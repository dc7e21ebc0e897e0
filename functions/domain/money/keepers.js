import { isActive, spotIsGranted } from '../teams/index.js';

export const financeManagers = (roster) =>
  roster.filter((spot) => spot.userId && isActive(spot) && spotIsGranted(spot, 'manageFinances'));

/** Whom members pay: the treasurers, or the admins of a team that has none. */
export function kittyKeepers(roster) {
  const managers = financeManagers(roster);
  const treasurers = managers.filter((spot) => spot.roles.includes('treasurer'));
  return treasurers.length > 0 ? treasurers : managers;
}
