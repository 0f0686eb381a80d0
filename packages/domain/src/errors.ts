/** Every refusal is `{code, message}`. The app shows the code's text in the reader's language. */
export const ERROR_STATUS = {
  invalid_input: 400,
  years_reversed: 400,
  relation_self: 400,
  invite_self: 400,
  legacy_self: 400,
  invite_corridor: 400,
  sign_in_invalid: 400,
  sign_in_expired: 400,
  passkey_unknown: 400,
  passkey_failed: 400,
  signed_out: 401,
  /** The caller does not have this room or palace (any more): hide it. */
  no_access: 403,
  /** The caller may see it, but may not do that: only explain. */
  not_allowed: 403,
  keeper_only: 403,
  invite_other_address: 403,
  not_found: 404,
  room_full: 409,
  not_empty: 409,
  bin_full: 409,
  passkey_exists: 409,
  too_many_passkeys: 409,
  too_many_people: 409,
  too_many_interviews: 409,
  relation_cycle: 409,
  relation_conflict: 409,
  legacy_not_active: 409,
  last_wing: 409,
  version_conflict: 409,
  upload_incomplete: 409,
  invite_expired: 410,
  /** Withdrawn, declined, used by someone else, or never made. */
  invite_closed: 410,
  quota_exceeded: 413,
  file_too_large: 413,
  file_empty: 422,
  file_unsupported: 422,
  file_damaged: 422,
  file_too_long: 422,
  too_many_pixels: 422,
  portrait_not_photo: 422,
  rate_limited: 429,
  too_many_invites: 429,
  too_many_namings: 429,
  internal: 500,
  mail_failed: 503,
  busy: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}
