import { isMinor } from './age.js';

/** "Kai van der Meer" → "K. M." */
export function initialsOf(name) {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map(([letter]) => `${letter.toUpperCase()}.`).join(' ');
}

export const firstNameOf = (user) => user.displayName.split(' ')[0];

/** What a person's own team sees. */
export const nameForTeam = (user) => (user.hideName ? initialsOf(user.displayName) : user.displayName);

/** What everyone else sees. */
export const nameForPublic = (user, now) =>
  isMinor(user, now) ? initialsOf(user.displayName) : nameForTeam(user);
