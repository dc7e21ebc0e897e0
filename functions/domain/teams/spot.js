import { compact } from 'es-toolkit/array';
import { z } from 'zod';
import { idField, optionalField, problem, wholeNumberField } from '../common/index.js';
import { initialsOf, nameForPublic, nameForTeam, personNameField, POSITIONS } from '../people/index.js';
import { ROLES } from './permissions.js';

export const ROSTER_LIMIT = 200;

export const jerseyField = optionalField(wholeNumberField(0, 99));

const rolesField = z
  .array(z.enum(ROLES))
  .max(ROLES.length)
  .transform((roles) => ROLES.filter((role) => roles.includes(role)))
  .refine(
    (roles) => !roles.includes('external') || roles.every((role) => role === 'external' || role === 'goalie'),
    problem('teams:problem.externalWithRole'),
  );

export const spotSchema = z.object({
  spotId: idField,
  teamId: idField,
  typedName: optionalField(personNameField),
  jersey: jerseyField,
  position: z.enum(POSITIONS),
  roles: rolesField.default([]),
  plays: z.boolean().default(true),
});

export const unclaimedSpotSchema = spotSchema.extend({ typedName: personNameField });

export const unlinkSpotSchema = unclaimedSpotSchema.pick({ teamId: true, spotId: true, typedName: true });

/** A `memberships` document. `typedName` names a spot until a person claims it. */
export const newSpot = (fields) => ({
  userId: null,
  typedName: null,
  jersey: null,
  position: 'F',
  roles: [],
  plays: true,
  status: 'active',
  removedAt: null,
  ...fields,
});

export const isActive = (spot) => spot.status === 'active';
export const isExternal = (spot) => spot.roles.includes('external');
export const isGoalie = (spot) => spot.position === 'G' || spot.roles.includes('goalie');

/** A spot as its own team sees it. A deleted person's has no name. */
export const cardForTeam = (spot, user) => ({
  name: user ? nameForTeam(user) : spot.typedName,
  userId: spot.userId,
  guardianIds: user?.guardianIds ?? [],
  jersey: spot.jersey,
  position: spot.position,
  roles: spot.roles,
  plays: spot.plays,
  status: spot.status,
});

/** A spot as everyone else sees it. Nobody knows an unclaimed spot's age unless the team is marked adult. */
export function cardForPublic(spot, user, team, now) {
  const typedName = spot.typedName && !team.adult ? initialsOf(spot.typedName) : spot.typedName;
  return {
    ...cardForTeam(spot, user),
    name: user ? nameForPublic(user, now) : typedName,
    guardianIds: [],
    roles: spot.roles.filter((role) => role === 'goalie' || role === 'external'),
  };
}

export const numberedName = ({ name, jersey }) => compact([jersey !== null && `#${jersey}`, name]).join(' ');

/** Roster order: by number, those without one last, then by name. */
export const byJersey = (a, b) =>
  (a.jersey ?? 100) - (b.jersey ?? 100) || (a.name ?? '').localeCompare(b.name ?? '');

/** The other active spots that wear this number. */
export const jerseyClashes = (spots, { id, jersey }) =>
  jersey === null ? [] : spots.filter((spot) => isActive(spot) && spot.id !== id && spot.jersey === jersey);
