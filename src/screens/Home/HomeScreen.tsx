import { JoinCircleCard } from '../../components/JoinCircleCard/JoinCircleCard';
import { NotificationBanner } from '../../components/NotificationBanner/NotificationBanner';
import { Screen } from '../../components/Screen/Screen';
import { SyncRefreshControl } from '../../components/SyncRefreshControl/SyncRefreshControl';
import { useAppSelector } from '../../redux/hooks';
import { selectCircles } from '../../redux/selectors/circles';
import { selectActiveDogs } from '../../redux/selectors/household';
import { ActivitySummaryCard } from './components/ActivitySummaryCard';
import { ConflictSheet } from './components/ConflictSheet';
import { DogCard } from './components/DogCard';
import { SecondaryLetOutButton } from './components/GroupButtons';
import { HomeHeader } from './components/HomeHeader';
import { HomeStatusCard } from './components/HomeStatusCard';
import { NearbyNow } from './components/NearbyNow';
import { NoDogsState } from './components/NoDogsState';

export function HomeScreen() {
  const dogs = useAppSelector(selectActiveDogs);
  const hasCircle = useAppSelector(state => selectCircles(state).length > 0);
  const hasDogs = dogs.length > 0;
  // Whatever can appear without a press comes after the dog cards, so their buttons do not move.
  return (
    <>
      <Screen header={<HomeHeader />} refreshControl={<SyncRefreshControl />}>
        {hasDogs ? <HomeStatusCard /> : <NoDogsState />}
        {dogs.map(dog => (
          <DogCard key={dog.id} dog={dog} />
        ))}
        <SecondaryLetOutButton />
        <NotificationBanner />
        {hasCircle ? <NearbyNow /> : <JoinCircleCard />}
        {hasDogs && <ActivitySummaryCard />}
      </Screen>
      <ConflictSheet />
    </>
  );
}
