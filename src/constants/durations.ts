// The server uses the same values.
export const WAIT_REQUEST_DURATION_MIN = 10;
/** How long a reminder precedes an auto-return or a plan's start. */
export const REMINDER_LEAD_TIME_MIN = 5;
