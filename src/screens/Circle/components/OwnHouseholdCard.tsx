import { Badge } from '../../../components/Badge/Badge';
import { ListCard } from '../../../components/ListCard/ListCard';
import { useAppSelector } from '../../../redux/hooks';
import { selectOwnDogStates } from '../../../redux/selectors/dogStates';
import { selectActiveDogs, selectHousehold } from '../../../redux/selectors/household';
import type { Circle } from '../../../types/api';
import { DogRow } from './DogRow';
import { HouseholdHeader } from './HouseholdHeader';

export function OwnHouseholdCard({ circle }: { circle: Circle }) {
  const household = useAppSelector(selectHousehold);
  const dogs = useAppSelector(selectActiveDogs);
  const dogStates = useAppSelector(selectOwnDogStates);
  if (!household) {
    return null;
  }
  return (
    <ListCard>
      <HouseholdHeader
        name={household.name}
        isOrganizer={household.id === circle.organizerHouseholdId}
        hasDogs={dogs.length > 0}
        badge={<Badge tone="primary" label="You" />}
      />
      {dogs.map(dog => (
        <DogRow
          key={dog.id}
          dog={dog}
          dogState={dogStates[dog.id]}
          detail={dogStates[dog.id]?.isPending ? 'Pending' : undefined}
        />
      ))}
    </ListCard>
  );
}
