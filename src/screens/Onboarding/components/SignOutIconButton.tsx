import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import { IconButton } from '../../../components/IconButton/IconButton';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectUser } from '../../../redux/selectors/household';
import { signOut } from '../../../redux/thunks/session';

export function SignOutIconButton() {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={LogOut}
        accessibilityLabel="Sign out"
        variant="plain"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && user && (
        <ConfirmSheet
          title="Sign out?"
          message={`You’re signed in as ${user.email}. The steps you’ve finished are saved.`}
          confirmLabel="Sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
