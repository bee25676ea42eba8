import { z } from 'zod';
import { LIMITS } from '../config/limits';
import { createRequiredTextSchema } from './fields';

export const SIGN_IN_CODE_LENGTH = 6;
const MAXIMUM_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com.';

/** Removes everything but digits, such as the spaces of a pasted code. */
export function normalizeSignInCode(text) {
  return text.replace(/\D/g, '');
}

/** The sign-in and invitation forms. The output address is trimmed and in lower case. */
export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter an e-mail address.')
    .pipe(
      z
        .email(INVALID_EMAIL_MESSAGE)
        .max(MAXIMUM_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE),
    ),
});

export const signInCodeFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeSignInCode)
    .length(
      SIGN_IN_CODE_LENGTH,
      `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`,
    ),
});

export const displayNameFormSchema = z.object({
  displayName: createRequiredTextSchema(
    'Enter your name.',
    LIMITS.displayNameLength,
  ),
});
