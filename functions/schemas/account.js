import {z} from 'zod';
import {
  allowBlank,
  dmrIdSchema,
  formatTypedCallsign,
  gridSchema,
} from './fields.js';

/** Deleting a large logbook takes minutes. */
export const DELETION_TIMEOUT_SEC = 540;

const MIN_PASSWORD_LENGTH = 8;
// A base callsign of 3 to 7 characters, then an optional /suffix.
const OWN_CALLSIGN_PATTERN =
  /^(?=[A-Z0-9]{3,7}(\/|$))[A-Z0-9]{1,3}[0-9][A-Z0-9]{0,3}[A-Z](\/[A-Z0-9]{1,4})?$/;

const emailSchema = z
  .string()
  .trim()
  .pipe(z.email('Enter your email address, such as op@example.org.'));
const passwordSchema = z.string().min(1, 'Enter your password.');
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);
const ownCallsignSchema = z
  .string()
  .overwrite(formatTypedCallsign)
  .regex(
    OWN_CALLSIGN_PATTERN,
    'Enter a valid callsign, such as W1AW or G0XYZ/P.',
  );

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export const createAccountSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});
export const passwordResetSchema = z.object({email: emailSchema});
export const passwordConfirmationSchema = z.object({password: passwordSchema});
export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const licenceSchema = z
  .object({
    callsign: allowBlank(ownCallsignSchema),
    licensed: z.boolean('Confirm your licence, or choose to listen only.'),
  })
  .refine(({callsign, licensed}) => !licensed || callsign !== null, {
    path: ['callsign'],
    message: 'Enter your callsign.',
  });

export const stationSchema = z.object({
  gridSquare: allowBlank(gridSchema),
  dmrId: allowBlank(dmrIdSchema),
});

/** The request of saveProfile. A callsign always comes with a new licence declaration. */
export const profileChangeSchema = z.object({
  licence: licenceSchema.optional(),
  station: stationSchema.optional(),
});
