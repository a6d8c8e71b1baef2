import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { InitialAvatar } from '../../../components/InitialAvatar/InitialAvatar';
import { ListCard } from '../../../components/ListCard/ListCard';
import { RadioRow } from '../../../components/RadioRow/RadioRow';
import { useWrite } from '../../../hooks/useWrite';
import type { Member } from '../../../types/api';

interface AdminCandidateListProps {
  householdId: string;
  /** Not empty. The first one is preselected. */
  members: Member[];
}

export function AdminCandidateList({ householdId, members }: AdminCandidateListProps) {
  const { runWrite, isBusy, errorMessage } = useWrite();
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const candidate = members.find(({ userId }) => userId === selectedUserId) ?? members[0];
  return (
    <>
      <View role="radiogroup" aria-label="New admin">
        <ListCard isInset>
          {members.map(member => (
            <RadioRow
              key={member.userId}
              leading={<InitialAvatar name={member.displayName} />}
              title={member.displayName}
              isSelected={member === candidate}
              onPress={() => setSelectedUserId(member.userId)}
            />
          ))}
        </ListCard>
      </View>
      <ErrorBanner message={errorMessage} />
      <Button
        label={`Make ${candidate.displayName} the admin`}
        isBusy={isBusy}
        onPress={() =>
          runWrite(api => api.transferAdmin(householdId, { userId: candidate.userId }))
        }
      />
    </>
  );
}
