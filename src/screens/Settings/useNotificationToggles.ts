import { useState } from 'react';
import { useBackgroundWrite } from '../../hooks/useBackgroundWrite';
import type { User } from '../../types/api';
import { createSerialExecutor } from '../../utils/serialExecutor';

const FAILURE_TEXT = 'That setting wasn’t saved.';

export type NotificationToggle = 'notifyNearby' | 'notifyMessages' | 'notifyPlans';

interface ToggleChange {
  toggle: NotificationToggle;
  isEnabled: boolean;
}

/** Displays each change optimistically until its write settles, so a failed write rolls back. */
export function useNotificationToggles(user: User) {
  const { runWrite, errorMessage } = useBackgroundWrite(FAILURE_TEXT);
  const [pendingChanges, setPendingChanges] = useState<ToggleChange[]>([]);
  // Concurrent requests could reach the server out of order.
  const [runSerially] = useState(createSerialExecutor);

  function isToggleEnabled(toggle: NotificationToggle): boolean {
    const latestChange = pendingChanges.filter(change => change.toggle === toggle).at(-1);
    return latestChange?.isEnabled ?? user[toggle];
  }

  async function setToggle(toggle: NotificationToggle, isEnabled: boolean) {
    const change = { toggle, isEnabled };
    setPendingChanges(changes => [...changes, change]);
    await runWrite(api =>
      runSerially(async () => {
        await api.updateUser({ [toggle]: isEnabled });
      }),
    );
    setPendingChanges(changes => changes.filter(other => other !== change));
  }

  return {
    isToggleEnabled,
    setToggle,
    errorMessage: errorMessage && `${FAILURE_TEXT} ${errorMessage}`,
  };
}
