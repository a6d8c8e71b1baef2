function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function getItemKey(item: unknown, index: number): unknown {
  return isObject(item) ? (item.id ?? item.dogId ?? index) : index;
}

function shareArray(previous: unknown[], next: unknown[]): unknown[] {
  const previousItems = new Map(previous.map((item, index) => [getItemKey(item, index), item]));
  const items = next.map((item, index) =>
    shareStructure(previousItems.get(getItemKey(item, index)), item),
  );
  const isUnchanged =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : items;
}

function shareObject(previous: Record<string, unknown>, next: Record<string, unknown>): object {
  const entries = Object.entries(next).map(
    ([key, value]) => [key, shareStructure(previous[key], value)] as const,
  );
  const isUnchanged =
    entries.length === Object.keys(previous).length &&
    entries.every(([key, value]) => key in previous && value === previous[key]);
  return isUnchanged ? previous : Object.fromEntries(entries);
}

/**
 * Returns a JSON value equal to next that reuses every unchanged part of previous.
 * Array items are matched by id or dogId, so an insertion does not replace the items after it.
 */
export function shareStructure<Value>(previous: unknown, next: Value): Value {
  if (previous === next) {
    return next;
  }
  if (Array.isArray(previous) && Array.isArray(next)) {
    return shareArray(previous, next) as Value;
  }
  if (isObject(previous) && isObject(next)) {
    return shareObject(previous, next) as Value;
  }
  return next;
}

/** Wraps compute so that each result reuses the unchanged parts of the previous result. */
export function shareResults<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let lastResult: Result;
  return (...args) => {
    lastResult = shareStructure(lastResult, compute(...args));
    return lastResult;
  };
}
