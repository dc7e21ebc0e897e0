import { z } from 'zod';
import { codeField, emailField, optionalField } from '../common/index.js';
import { phoneField } from '../people/index.js';

export const PASSWORD_LENGTH = 8;
export const CODE_MINUTES = 10;

const passwordField = z.string().min(PASSWORD_LENGTH).max(200);

export const isEmail = (address) => address.includes('@');

/** An e-mail address or a phone number. A mistake is explained as one in whichever it looks like. */
const addressField = z.string().transform((typed, context) => {
  const { data, error } = (
    /^[^a-z@]*\d[^a-z@]*$/i.test(typed.slice(0, 40)) ? phoneField : emailField
  ).safeParse(typed);
  if (!error) return data;
  context.addIssue({ code: 'custom', message: error.issues[0].message });
  return z.NEVER;
});

export const currentPasswordSchema = z.object({ password: z.string().min(1) });

export const signInSchema = currentPasswordSchema.extend({ email: emailField });

export const signUpSchema = z.object({ email: emailField, password: passwordField });

export const changePasswordSchema = currentPasswordSchema.extend({ newPassword: passwordField });

export const changePasswordByCodeSchema = z.object({ code: codeField, newPassword: passwordField });

/** A code works only for the purpose that its message names. */
export const codeRequestSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('signIn'), address: addressField }),
  z.object({ purpose: z.literal('phone'), address: phoneField }),
  z.object({ purpose: z.enum(['password', 'handOver', 'deletion']), address: emailField }),
]);

export const codeSignInSchema = z.object({
  address: addressField,
  code: codeField,
  password: optionalField(passwordField),
});

export const resetPasswordSchema = z.object({
  address: emailField,
  code: codeField,
  password: passwordField,
});

export const contactPhoneSchema = z.object({ address: phoneField });

export const provePhoneSchema = contactPhoneSchema.extend({ code: codeField });

export const deleteAccountSchema = z.object({ code: optionalField(codeField) });

/** Once an account's address is proved, a sign-in token from before that no longer counts. */
export const tokenCounts = (token, access) =>
  !access?.provenEmail || (token.email_verified === true && token.email === access.provenEmail);
