import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectOtherMembers } from '../../../redux/selectors/household';
import { deleteAccount } from '../../../redux/thunks/session';
import { describeHouseholdAfterDeletion } from '../../../utils/membership';

export function DeleteAccountButton() {
  const dispatch = useAppDispatch();
  const otherMembers = useAppSelector(selectOtherMembers);
  const [isConfirming, setIsConfirming] = useState(false);
  const paragraphs = [
    'Your sign-in, your settings and the text of your messages are erased. This can’t be undone.',
    describeHouseholdAfterDeletion(otherMembers),
  ];
  return (
    <>
      <Button
        label="Delete account"
        variant="destructiveText"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message={paragraphs.join('\n\n')}
          confirmLabel="Delete my account"
          isDestructive
          onConfirm={() => dispatch(deleteAccount())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
