import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { Icon } from '../../../components/Icon/Icon';
import { InitialAvatar } from '../../../components/InitialAvatar/InitialAvatar';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { Touchable } from '../../../components/Touchable/Touchable';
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
            <Touchable
              key={member.userId}
              role="radio"
              aria-label={member.displayName}
              aria-checked={member === candidate}
              onPress={() => setSelectedUserId(member.userId)}
            >
              <Row
                leading={<InitialAvatar name={member.displayName} />}
                title={member.displayName}
                trailing={
                  member === candidate ? (
                    <Icon icon={CircleCheck} color="primary" size={24} />
                  ) : (
                    <Icon icon={Circle} color="outline" size={24} />
                  )
                }
              />
            </Touchable>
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
