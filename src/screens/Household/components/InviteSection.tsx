import { Footnote } from '../../../components/Footnote/Footnote';
import { InviteCard } from '../../../components/InviteCard/InviteCard';
import { MAX_MEMBERS_PER_HOUSEHOLD } from '../../../constants/limits';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsAdmin, selectMembers } from '../../../redux/selectors/household';
import type { Household } from '../../../types/api';

export function InviteSection({ household }: { household: Household }) {
  const members = useAppSelector(selectMembers);
  const isAdmin = useAppSelector(selectIsAdmin);
  if (members.length >= MAX_MEMBERS_PER_HOUSEHOLD) {
    return (
      <Footnote>
        A household can have up to {MAX_MEMBERS_PER_HOUSEHOLD} members. Someone new can join once
        there’s room.
      </Footnote>
    );
  }
  if (!isAdmin) {
    return <Footnote>To add someone, ask your admin for the code.</Footnote>;
  }
  return <InviteCard kind="household" group={household} />;
}
