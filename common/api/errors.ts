import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_sign_in_link: 400,
  invalid_apple_credential: 400,
  email_refused: 400,
  name_not_allowed: 400,
  unauthorized: 401,
  profile_required: 403,
  account_suspended: 403,
  not_friends: 403,
  not_club_owner: 403,
  not_found: 404,
  display_name_taken: 409,
  club_name_taken: 409,
  already_in_club: 409,
  club_full: 409,
  removed_from_club: 409,
  friend_limit_reached: 409,
  request_declined: 409,
  season_ended: 409,
  daily_limit_reached: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  /** An ApiErrorCode. It is typed as a string because a later server may add codes. */
  code: z.string(),
  message: z.string(),
  /** The request field that caused the error. */
  field: z.string().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
