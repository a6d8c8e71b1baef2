import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import type { Confirmation } from '../../../components/ConfirmSheet/ConfirmButtons';
import { getConfirmSheetProps } from '../../../components/ConfirmSheet/ConfirmSheet';
import { Row } from '../../../components/Row/Row';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useAppSelector } from '../../../redux/hooks';
import { selectOtherMembers } from '../../../redux/selectors/household';
import { selectUserId } from '../../../redux/selectors/session';
import type { Household } from '../../../types/api';
import { AdminCandidateList } from './AdminCandidateList';

export function LeaveHouseholdRow({ household }: { household: Household }) {
  const userId = useAppSelector(selectUserId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row icon={DoorOpen} title="Leave household" isDestructive onPress={() => setIsOpen(true)} />
      {isOpen && userId !== null && (
        <LeaveSheet household={household} userId={userId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface LeaveSheetProps {
  household: Household;
  userId: string;
  onClose(): void;
}

/** Both steps render the same Sheet, which moves on once the snapshot shows the new admin. */
function LeaveSheet({ household, userId, onClose }: LeaveSheetProps) {
  const otherMembers = useAppSelector(selectOtherMembers);
  const isLastMember = otherMembers.length === 0;

  if (household.adminUserId === userId && !isLastMember) {
    return (
      <Sheet
        title="Choose a new admin first"
        message="They take over the invite code, the members and the home pin. Then you can leave."
        onClose={onClose}
      >
        <AdminCandidateList householdId={household.id} members={otherMembers} />
      </Sheet>
    );
  }

  const confirmation: Confirmation = {
    title: `Leave ${household.name}?`,
    message: isLastMember
      ? 'You’re the last member, so the household is deleted with its dogs, plans and history. This can’t be undone.'
      : 'You’ll no longer see its dogs, plans or circles. To come back, you’ll need the invite code.',
    confirmLabel: isLastMember ? 'Leave and delete' : 'Leave',
    isDestructive: true,
    onConfirm: api => api.removeMember(household.id, userId),
  };
  return <Sheet {...getConfirmSheetProps(confirmation, onClose)} />;
}
