// Fallbacks with a stable identity: a new [] or {} per call would re-render every subscriber.
export const EMPTY_ARRAY: never[] = [];
export const EMPTY_RECORD: Record<string, never> = {};
