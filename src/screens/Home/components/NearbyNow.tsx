import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import Leaf from 'lucide-react-native/icons/leaf';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { Text } from '../../../components/Text/Text';
import { useLastUpdatedTime } from '../../../hooks/useLastUpdatedTime';
import { useAppSelector } from '../../../redux/hooks';
import { selectHasNeighborInRange } from '../../../redux/selectors/circles';
import { selectIsOffline } from '../../../redux/selectors/connection';
import { selectNearbyDogs, type NearbyDog } from '../../../redux/selectors/dogStates';
import { RANGE_LABEL } from '../../../utils/distanceBand';
import { ExpandableListCard } from './ExpandableListCard';
import { NearbyDogRow } from './NearbyDogRow';

const hasConflict = (dog: NearbyDog) => dog.conflictingDogIds.length > 0;

/** Conflicting dogs come first, so that the collapsed list shows them. */
const selectListedDogs = createSelector([selectNearbyDogs], dogs => [
  ...dogs.filter(hasConflict),
  ...dogs.filter(dog => !hasConflict(dog)),
]);

export function NearbyNow() {
  const lastUpdatedTime = useLastUpdatedTime();
  return (
    <>
      <SectionHeader title="Nearby now">
        {lastUpdatedTime && (
          <Text variant="caption" color="textMuted">
            as of {lastUpdatedTime}
          </Text>
        )}
      </SectionHeader>
      <NearbyList />
    </>
  );
}

function NearbyList() {
  const dogs = useAppSelector(selectListedDogs);
  if (dogs.length === 0) {
    return (
      <ListCard>
        <EmptyRow />
      </ListCard>
    );
  }
  return (
    <ExpandableListCard
      items={dogs}
      renderItem={dog => <NearbyDogRow key={dog.dogId} dog={dog} hasConflict={hasConflict(dog)} />}
    />
  );
}

function EmptyRow() {
  const navigation = useNavigation();
  const hasNeighborInRange = useAppSelector(selectHasNeighborInRange);
  const isOffline = useAppSelector(selectIsOffline);
  if (!hasNeighborInRange) {
    return (
      <Row
        icon={UserRoundPlus}
        title="Invite your neighbors"
        subtitle={`Dogs within ${RANGE_LABEL} show up here.`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Circle' })}
      />
    );
  }
  return isOffline ? (
    <Row icon={Leaf} title="It was quiet" subtitle="No dogs were out nearby." />
  ) : (
    <Row icon={Leaf} title="All quiet" subtitle="No dogs are out nearby." />
  );
}
