import {
  MAX_CIRCLES_PER_HOUSEHOLD,
  MAX_DOGS_PER_HOUSEHOLD,
  MAX_HOUSEHOLDS_PER_CIRCLE,
  MAX_MEMBERS_PER_HOUSEHOLD,
} from '../constants/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/duration';
import { formatCount } from '../utils/text';
import { ApiError, type ApiErrorCode } from './ApiError';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const INCOMPATIBLE_APP_MESSAGE = 'That didn’t work. Update Yardlight and try again.';

const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  admin_transfer_required: 'Make another member the admin before you leave.',
  already_in_household: 'You’re already in a household. Leave it first to join another.',
  body_too_large: 'That’s too long to send. Shorten it and try again.',
  circle_full: `That circle is full. A circle holds up to ${MAX_HOUSEHOLDS_PER_CIRCLE} households.`,
  circle_limit: `A household can be in up to ${MAX_CIRCLES_PER_HOUSEHOLD} circles. Leave one first.`,
  code_rate_limit: 'We can e-mail you 1 code a minute and 10 a day.',
  dog_archived: 'This dog has been archived.',
  dog_limit: `A household can have up to ${MAX_DOGS_PER_HOUSEHOLD} dogs. Archive one first.`,
  email_taken: 'That e-mail address already has an account. Sign in instead.',
  forbidden: 'You no longer have access to this.',
  home_pin_rate_limit: 'You can set a home pin 5 times in 30 days.',
  household_required: 'You’re no longer in a household.',
  id_taken: UNEXPECTED_ERROR_MESSAGE,
  incorrect_code: 'Incorrect code',
  incorrect_credentials: 'Incorrect e-mail or password',
  incorrect_password: 'That isn’t your current password.',
  internal: 'Something went wrong on our side. Please try again.',
  invalid_input: 'Check what you entered and try again.',
  invite_code_not_found: 'We couldn’t find that code. Check it, or ask for a new one.',
  join_rate_limit: 'Too many invite codes that didn’t match.',
  mail_unavailable: 'We couldn’t send the e-mail just now. Please try again.',
  malformed_request: INCOMPATIBLE_APP_MESSAGE,
  member_limit: `That household is full. A household has up to ${MAX_MEMBERS_PER_HOUSEHOLD} members.`,
  message_rate_limit: 'You can send 20 messages a minute.',
  method_not_allowed: INCOMPATIBLE_APP_MESSAGE,
  no_connection: 'No connection, try again',
  not_found: 'That no longer exists.',
  overlap: 'A neighbor’s dog is outside right now.',
  plan_limit: 'A dog can have up to 20 plans. Delete one first.',
  request_timeout: 'No connection, try again',
  sign_in_rate_limit: 'Too many sign-in attempts.',
  sign_up_rate_limit: 'Too many sign-ups and code requests from this network.',
  state_conflict: 'Someone at home has already changed that.',
  storage_full: 'We can’t save changes right now. Please try again later.',
  unauthenticated: 'You’ve been signed out. Please sign in again.',
  unsupported_media_type: INCOMPATIBLE_APP_MESSAGE,
  write_rate_limit: 'You can make 300 changes a minute.',
};

const FIELD_LABELS: Partial<Record<string, string>> = {
  autoReturnMin: 'auto-return time',
  code: 'code',
  date: 'date',
  displayName: 'name',
  durationMin: 'duration',
  email: 'e-mail address',
  homeLat: 'home pin',
  homeLng: 'home pin',
  name: 'name',
  newPassword: 'new password',
  notes: 'notes',
  password: 'password',
  quietEnd: 'quiet hours',
  quietStart: 'quiet hours',
  startTime: 'start time',
  text: 'message',
  timeZone: 'time zone on your phone',
  toHouseholdId: 'recipient',
};

/** Rounds up, so that a retry after the stated time succeeds. */
function formatRetryDelay(delayMs: number): string {
  if (delayMs > DAY_MS) {
    return formatCount(Math.ceil(delayMs / DAY_MS), 'day');
  }
  if (delayMs > HOUR_MS) {
    return formatCount(Math.ceil(delayMs / HOUR_MS), 'hour');
  }
  if (delayMs >= MINUTE_MS) {
    return formatCount(Math.ceil(delayMs / MINUTE_MS), 'minute');
  }
  return formatCount(Math.ceil(delayMs / SECOND_MS), 'second');
}

/** Returns the sentence to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this release does not know.
  if (!(error instanceof ApiError) || !(error.code in ERROR_MESSAGES)) {
    return UNEXPECTED_ERROR_MESSAGE;
  }
  const fieldLabel = error.problem?.errors?.map(({ field }) => FIELD_LABELS[field]).find(Boolean);
  if (fieldLabel) {
    return `Check the ${fieldLabel} and try again.`;
  }
  const message = ERROR_MESSAGES[error.code];
  return error.retryAfterMs > 0
    ? `${message} Try again in ${formatRetryDelay(error.retryAfterMs)}.`
    : message;
}
