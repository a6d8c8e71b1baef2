import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';

interface DiscardGuard {
  /** Render this in the screen. */
  discardSheet: ReactNode;
  /** Leaves without asking, for use after a save. action defaults to going back. */
  leaveScreen(action?: NavigationAction): void;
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
    leaveScreen(action = CommonActions.goBack()) {
      // The user may have left during a slow save.
      if (navigation.isFocused()) {
        isLeaving.current = true;
        navigation.dispatch(action);
      }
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
