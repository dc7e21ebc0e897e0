import { z } from 'zod';
import { codeField, emailField, idField, lineField, optionalField } from '../common/index.js';
import { ROLES } from './permissions.js';

export const INVITE_CHANNELS = ['email', 'sms', 'whatsapp'];
export const INVITE_DAYS = 14;

const inviteFields = {
  inviteId: idField,
  teamId: idField,
  role: optionalField(z.enum(ROLES)),
  spotId: optionalField(idField),
};

// The admin's own phone sends SMS and WhatsApp invites, so there `target` only labels the invite.
export const inviteSchema = z.discriminatedUnion('channel', [
  z.object({ ...inviteFields, channel: z.literal('email'), target: emailField }),
  z.object({ ...inviteFields, channel: z.enum(['sms', 'whatsapp']), target: lineField(40) }),
]);

export const inviteCodeSchema = z.object({ code: codeField });

export const redeemInviteSchema = inviteCodeSchema.extend({
  forUserId: idField,
  plays: z.boolean().default(true),
});

/** The team link has no expiry. */
export const inviteHasExpired = (invite, now) => invite.expiresAt !== null && invite.expiresAt <= now;

export const invitePath = (code) => `/invite/${code}`;
