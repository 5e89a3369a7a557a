import { z } from 'zod';
import { collapseWhitespace, removeInvisibleCharacters } from '../text';

export const DISPLAY_NAME_LENGTH = { min: 3, max: 20 } as const;
export const CLUB_NAME_LENGTH = { min: 3, max: 30 } as const;
export const MAX_SEARCH_QUERY_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;
const MAX_PAGE_OFFSET = 1_000_000;

/**
 * The form schemas report these keys as their issue messages. The app translates the key, and the
 * server responds with the description.
 */
export const VALIDATION_DESCRIPTIONS = {
  email_invalid: 'must be an email address',
  display_name_too_short: `must have at least ${DISPLAY_NAME_LENGTH.min} characters`,
  display_name_too_long: `must have at most ${DISPLAY_NAME_LENGTH.max} characters`,
  display_name_invalid: 'must not contain control characters',
  club_name_too_short: `must have at least ${CLUB_NAME_LENGTH.min} characters`,
  club_name_too_long: `must have at most ${CLUB_NAME_LENGTH.max} characters`,
  club_name_invalid: 'must not contain control characters',
  city_required: 'must be a GeoNames ID as a string',
} as const;

type ValidationKey = keyof typeof VALIDATION_DESCRIPTIONS;

export function isValidationKey(message: string): message is ValidationKey {
  return Object.hasOwn(VALIDATION_DESCRIPTIONS, message);
}

function reportAs(key: ValidationKey) {
  return { error: key };
}

/** Control codes, unpaired surrogates, and bidirectional embeddings, overrides and isolates. */
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function createNameSchema(
  field: 'display_name' | 'club_name',
  length: { min: number; max: number },
) {
  return z
    .string()
    .normalize('NFC')
    .overwrite(collapseWhitespace)
    .refine(
      name =>
        countCodePoints(removeInvisibleCharacters(name).trim()) >= length.min,
      reportAs(`${field}_too_short`),
    )
    .refine(
      name => countCodePoints(name) <= length.max,
      reportAs(`${field}_too_long`),
    )
    .refine(
      name => !FORBIDDEN_CHARACTER_PATTERN.test(name),
      reportAs(`${field}_invalid`),
    )
    .meta({ minLength: length.min, maxLength: length.max });
}

export const displayNameSchema = createNameSchema(
  'display_name',
  DISPLAY_NAME_LENGTH,
);
export const clubNameSchema = createNameSchema('club_name', CLUB_NAME_LENGTH);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, reportAs('email_invalid'))
  .pipe(z.email(reportAs('email_invalid')));

export const cityIdSchema = z
  .string(reportAs('city_required'))
  .regex(/^[1-9]\d{0,8}$/, reportAs('city_required'));

export const searchQuerySchema = z
  .string()
  .overwrite(collapseWhitespace)
  .max(MAX_SEARCH_QUERY_LENGTH)
  .refine(
    query => !/\p{Cc}/u.test(query),
    'must not contain control characters',
  );

export const idSchema = z.guid().toLowerCase();
export const daySchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true });

/** The language of sign-in mails and country names. */
export const languageSchema = z.enum(['en', 'es']).default('en');
export type Language = z.output<typeof languageSchema>;

export const pageOffsetSchema = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(MAX_PAGE_OFFSET)
  .default(0);
