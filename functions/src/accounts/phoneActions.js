import { contactPhoneSchema, NO_PHONE, provePhoneSchema, Refusal } from '@rinkday/domain';
import { z } from 'zod';
import { parsePhone } from '../people/index.js';
import { checkCode } from './oneTimeCodes.js';
import { reviseUser } from './users.js';

export function requirePhone(typed) {
  const number = parsePhone(typed);
  if (!number) throw new Refusal('problem.phone', { field: 'address' });
  return number;
}

export const phoneActions = {
  provePhone: {
    schema: provePhoneSchema,
    async run(context, { address, code }) {
      const { phone, spacedPhone } = requirePhone(address);
      const spend = await checkCode(context, { purpose: 'phone', address: phone, code });
      await reviseUser(context, context.uid, async (_user, draft) => {
        // Numbers change hands, and belong to whoever proved them last.
        const holders = await draft.find('users', 'phone', '==', phone);
        holders.forEach((holder) => draft.set('users', { ...holder, ...NO_PHONE }));
        return { phone, spacedPhone };
      });
      await spend();
    },
  },

  /** A number that no code has proved is shown to others, but signs nobody in. */
  saveContactPhone: {
    schema: contactPhoneSchema,
    async run(context, { address }) {
      const { spacedPhone } = requirePhone(address);
      await reviseUser(context, context.uid, () => ({ ...NO_PHONE, spacedPhone }));
    },
  },

  /** For a number that version 0.1.0 stored. */
  spacePhone: {
    schema: z.object({}),
    async run(context) {
      await reviseUser(
        context,
        context.uid,
        ({ phone }) => phone && { spacedPhone: parsePhone(phone)?.spacedPhone ?? phone },
      );
    },
  },

  removePhone: {
    schema: z.object({}),
    async run(context) {
      await reviseUser(context, context.uid, () => NO_PHONE);
    },
  },
};
