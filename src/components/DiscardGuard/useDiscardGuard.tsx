import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';

interface DiscardGuard {
  /** Render this in the screen. */
  discardSheet: ReactNode;
  /** Goes back without asking, for use after a save. */
  leaveScreen(): void;
}

/** Asks before a back button or gesture discards a form's unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaving.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    leaveScreen() {
      isLeaving.current = true;
      navigation.goBack();
    },
    discardSheet: blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="They haven’t been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={async () => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    ),
  };
}
