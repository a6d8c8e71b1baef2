import { useEffect, useState } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';

const MESSAGE_DELAY_MS = 5_000;

/** Shown while storage is read. It stays blank unless that keeps failing. */
export function RestoringScreen() {
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(true), MESSAGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen>
      {isDelayed && (
        <EmptyState
          title="We can’t open your saved data yet"
          message="We’ll keep trying. If this stays, free up some storage or restart your phone."
        />
      )}
    </Screen>
  );
}
