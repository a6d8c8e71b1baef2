import { useNow } from '../../hooks/useNow';
import { formatDuration, SECOND_MS } from '../../utils/duration';

/** The time since an instant, such as "12 min". Put it inside a Text; a tick re-renders only this. */
export function ElapsedTime({ since }: { since: string }) {
  return formatDuration(useNow(10 * SECOND_MS) - Date.parse(since));
}
