import { z } from 'zod';
import { FORMAT_VERSION, lineField, typedDayField } from '../common/index.js';
import { isMinor } from './age.js';
import { nameForPublic } from './names.js';

export const POSITIONS = ['F', 'D', 'G'];
export const HANDS = ['L', 'R'];
export const CONTACT_VISIBILITIES = ['everyone', 'team', 'nobody'];
export const THEMES = ['system', 'light', 'dark'];

/** Each has a push toggle in `user.notify`, beside `email`. */
export const NOTIFICATION_TOPICS = ['schedule', 'lineups', 'games', 'chat', 'money', 'league', 'team'];

export const personNameField = lineField(60);

export const onboardingSchema = z.object({
  displayName: personNameField,
  birthDate: typedDayField,
  city: lineField(60),
  position: z.enum(POSITIONS),
  hand: z.enum(HANDS),
});

/** `phone` is a proved number as E.164, and signs in. `spacedPhone` is for showing. */
export const NO_PHONE = { phone: null, spacedPhone: null };

export const shownPhoneOf = (user) => user.spacedPhone ?? user.phone;

/** A `users` document. `fields` has at least id, displayName, birthDate, position and createdAt. */
export const newUser = (fields) => ({
  format: FORMAT_VERSION,
  email: null,
  provenEmail: null,
  ...NO_PHONE,
  city: null,
  hand: null,
  hideName: false,
  contactVisibility: 'team',
  availableForHire: false,
  parentId: null,
  guardianIds: [],
  theme: 'system',
  notify: Object.fromEntries([...NOTIFICATION_TOPICS, 'email'].map((toggle) => [toggle, true])),
  ...fields,
});

/** A dependent has no sign-in of their own. */
export const hasAccount = (user) => user.parentId === null;

export const profileOf = (user, now) => ({
  name: nameForPublic(user, now),
  position: user.position,
  hand: user.hand,
});

/** A minor's contacts never reach beyond their teams. */
export const contactOf = (user, teamIds, now) => ({
  email: user.email,
  phone: shownPhoneOf(user),
  visibility: user.contactVisibility === 'everyone' && isMinor(user, now) ? 'team' : user.contactVisibility,
  teamIds,
});
