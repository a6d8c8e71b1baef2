import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Button } from '../Button/Button';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectQueueEntries } from '../../redux/selectors/queue';
import { signOut } from '../../redux/thunks/session';
import { formatCount } from '../../utils/text';

export function SignOutButton() {
  const dispatch = useAppDispatch();
  const queueLength = useAppSelector(selectQueueEntries).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasQueue = queueLength > 0;
  const endSession = () => dispatch(signOut());
  return (
    <>
      <Button
        label="Sign out"
        variant="outline"
        icon={LogOut}
        onPress={hasQueue ? () => setIsConfirming(true) : endSession}
      />
      {/* The queue can drain while the sheet is open. */}
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={
            hasQueue
              ? `Signing out discards ${formatCount(queueLength, 'tap')} that we couldn’t send yet, so others may see the wrong status for your dogs.`
              : 'All your taps have now been sent.'
          }
          confirmLabel={hasQueue ? 'Discard and sign out' : 'Sign out'}
          cancelLabel="Stay signed in"
          isDestructive={hasQueue}
          onConfirm={endSession}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
