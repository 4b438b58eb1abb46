import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_CODE_LENGTH = 50;
const MAX_DISPLAY_NAME_LENGTH = 100;

const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter an email address.')
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an email address like name@school.edu.',
    }),
  );

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter your name.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`);

export const codeSchema = z
  .string()
  .trim()
  .min(1, 'Enter the code.')
  .max(MAX_CODE_LENGTH, 'That is too long to be a code.');

export const emailFormSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
