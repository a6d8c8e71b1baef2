import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { useNow } from '../../../hooks/useNow';
import { formatTimer, SECOND_MS } from '../../../utils/duration';

interface ResendButtonProps {
  /** The button is disabled for this long after it mounts. */
  delayMs: number;
  isBusy: boolean;
  onPress(): void;
}

export function ResendButton({ delayMs, isBusy, onPress }: ResendButtonProps) {
  const now = useNow(SECOND_MS);
  const [enabledAt] = useState(now + delayMs);
  const remainingMs = Math.ceil((enabledAt - now) / SECOND_MS) * SECOND_MS;
  return (
    <Button
      label={remainingMs > 0 ? `Send a new code in ${formatTimer(remainingMs)}` : 'Send a new code'}
      variant="text"
      size="compact"
      disabled={remainingMs > 0}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
