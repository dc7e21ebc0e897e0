import { partition } from 'es-toolkit/array';
import { foldText } from '../common/index.js';
import { initialsOf } from '../people/index.js';
import { isActive } from './spot.js';

export const isStaffRole = (role) => ['admin', 'coach', 'treasurer'].includes(role);

// Outside a team, a child's name shows as initials only.
const sharesInitials = (name, other) => foldText(initialsOf(name)) === foldText(initialsOf(other));

/**
 * Which of the `family` an invite is most likely for, or null when they must be asked.
 * A parent who taps on without reading must not end up in their child's place.
 */
export function likelyJoinerId({ team, role, spot }, { family, selfId, actingId }) {
  if (team.adult || isStaffRole(role)) return selfId;
  if (!spot && actingId !== selfId) return actingId;
  const fitting = spot ? family.filter(({ displayName }) => sharesInitials(displayName, spot.name)) : family;
  return fitting.length === 1 ? fitting[0].id : null;
}

/** The spots that are waiting for a person, as `[likely, others]` for one of this name. */
export const claimableSpots = (spots, name) =>
  partition(
    spots.filter((spot) => isActive(spot) && !spot.userId),
    (spot) => sharesInitials(spot.name, name),
  );

/** A player of this name who had no account and was taken off the roster. */
export const formerNamesake = (spots, name) =>
  spots.find((spot) => !isActive(spot) && !spot.userId && foldText(spot.name) === foldText(name));
