import { EmptyState } from '../../components/EmptyState/EmptyState';
import { StackHeader } from '../../components/Header/StackHeader';
import { Screen } from '../../components/Screen/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectCircle, selectIsOrganizer } from '../../redux/selectors/circles';
import { ReportList } from './components/ReportList';

export function ReportsScreen({ navigation, route }: RootScreenProps<'Reports'>) {
  const { circleId } = route.params;
  const circle = useAppSelector(state => selectCircle(state, circleId));
  const isOrganizer = useAppSelector(
    state => circle !== undefined && selectIsOrganizer(state, circle),
  );
  return (
    <Screen
      isScrollable={!isOrganizer}
      header={<StackHeader title="Reported messages" subtitle={circle?.name} />}
    >
      {isOrganizer ? (
        <ReportList key={circleId} circleId={circleId} />
      ) : (
        <EmptyState
          title="Only the organizer sees reports"
          message="Your household doesn’t organize this circle."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
