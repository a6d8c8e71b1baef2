import { EmptyState } from '../../components/EmptyState/EmptyState';
import { TabHeader } from '../../components/Header/TabHeader';
import { AddCircleButtons } from '../../components/JoinCircleCard/AddCircleButtons';
import { OfflineBanner } from '../../components/OfflineBanner/OfflineBanner';
import { Screen } from '../../components/Screen/Screen';
import { SyncRefreshControl } from '../../components/SyncRefreshControl/SyncRefreshControl';
import { useAppSelector } from '../../redux/hooks';
import { selectSelectedCircle } from '../../redux/selectors/circles';
import { CircleOverview } from './components/CircleOverview';

export function CircleScreen() {
  const circle = useAppSelector(selectSelectedCircle);
  if (circle) {
    // The key closes the previous circle's sheets after a switch or a removal.
    return <CircleOverview key={circle.id} circle={circle} />;
  }
  return (
    <Screen
      header={<TabHeader caption="Your neighbors" title="Circle" />}
      refreshControl={<SyncRefreshControl />}
    >
      <OfflineBanner />
      <EmptyState
        title="You’re not in a circle"
        message="Neighbors in a circle see when each other’s dogs are out, and never an address."
      >
        <AddCircleButtons />
      </EmptyState>
    </Screen>
  );
}
