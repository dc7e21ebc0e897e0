import { z } from 'zod';
import { emailField } from '../common/index.js';

export const PASSWORD_LENGTH = 8;

export const signInSchema = z.object({ email: emailField, password: z.string().min(1) });

export const signUpSchema = z.object({
  email: emailField,
  password: z.string().min(PASSWORD_LENGTH).max(200),
});
