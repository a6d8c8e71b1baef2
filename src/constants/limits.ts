// The server enforces these counts. The limits of single fields are in INPUT_LIMITS.
export const MAX_DOGS_PER_HOUSEHOLD = 10;
export const MAX_MEMBERS_PER_HOUSEHOLD = 10;
export const MAX_CIRCLES_PER_HOUSEHOLD = 5;
export const MAX_HOUSEHOLDS_PER_CIRCLE = 50;
export const MAX_SNAPSHOT_MESSAGES_PER_CIRCLE = 50;
