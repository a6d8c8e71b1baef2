import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { Badge } from '../../../components/Badge/Badge';
import { IconButton } from '../../../components/IconButton/IconButton';
import { InitialAvatar } from '../../../components/InitialAvatar/InitialAvatar';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsAdmin, selectMembers } from '../../../redux/selectors/household';
import { selectUserId } from '../../../redux/selectors/session';
import type { Member } from '../../../types/api';
import { HOUR_MS } from '../../../utils/duration';
import { formatJoinDate } from '../../../utils/membership';
import { MemberMenu } from './MemberMenu';

export function MemberSection({ householdId }: { householdId: string }) {
  const members = useAppSelector(selectMembers);
  const userId = useAppSelector(selectUserId);
  const isAdmin = useAppSelector(selectIsAdmin);
  const now = useNow(HOUR_MS);
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const selectedMember = members.find(member => member.userId === selectedUserId);

  function renderAccessory(member: Member) {
    if (member.role === 'admin') {
      return <Badge tone="primary" label="Admin" />;
    }
    return (
      isAdmin && (
        <IconButton
          variant="plain"
          icon={Ellipsis}
          accessibilityLabel={`Options for ${member.displayName}`}
          onPress={() => setSelectedUserId(member.userId)}
        />
      )
    );
  }

  return (
    <>
      <SectionHeader title="Members" />
      <ListCard>
        {members.map(member => (
          <Row
            key={member.userId}
            leading={<InitialAvatar name={member.displayName} />}
            title={member.displayName}
            subtitle={member.userId === userId ? 'You' : formatJoinDate(member.joinedAt, now)}
            trailing={renderAccessory(member)}
          />
        ))}
      </ListCard>
      {selectedMember && (
        <MemberMenu
          householdId={householdId}
          member={selectedMember}
          onClose={() => setSelectedUserId(undefined)}
        />
      )}
    </>
  );
}
