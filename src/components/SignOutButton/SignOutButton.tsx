import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectQueueEntries } from '../../redux/selectors/queue';
import { signOut } from '../../redux/thunks/session';
import { formatCount } from '../../utils/text';
import { Button } from '../Button/Button';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { IconButton } from '../IconButton/IconButton';

/** For screens from which Settings cannot be reached. */
export function SignOutButton({ isIconOnly = false }: { isIconOnly?: boolean }) {
  const dispatch = useAppDispatch();
  const queueLength = useAppSelector(selectQueueEntries).length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon={LogOut}
          accessibilityLabel="Sign out"
          variant="plain"
          onPress={openSheet}
        />
      ) : (
        <Button label="Sign out" variant="text" onPress={openSheet} />
      )}
      {isSheetOpen && (
        <ConfirmSheet
          title="Sign out?"
          message={
            queueLength > 0
              ? `You’ll lose ${formatCount(queueLength, 'tap')} that we couldn’t send yet.`
              : 'You can sign in again at any time.'
          }
          confirmLabel="Sign out"
          isDestructive={queueLength > 0}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
