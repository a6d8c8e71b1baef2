import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { StackHeader } from '../../components/Header/StackHeader';
import { Screen } from '../../components/Screen/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectCircle } from '../../redux/selectors/circles';
import { selectDefaultThreadCircleId } from '../../redux/selectors/messages';
import { Thread } from './components/Thread';

export function MessagesScreen(props: RootScreenProps<'Messages'>) {
  // A pressed notification can replace the parameters of the open screen.
  return <ThreadResolver key={JSON.stringify(props.route.params)} {...props} />;
}

function ThreadResolver({ navigation, route }: RootScreenProps<'Messages'>) {
  const toHouseholdId = route.params?.toHouseholdId;
  const defaultCircleId = useAppSelector(state =>
    selectDefaultThreadCircleId(state, toHouseholdId),
  );
  // Fixed at mount, so that a removal never swaps in another circle's thread.
  const [circleId] = useState(route.params?.circleId ?? defaultCircleId ?? null);
  const circle = useAppSelector(state => selectCircle(state, circleId));

  if (!circle) {
    return (
      <Screen header={<StackHeader title="Messages" />}>
        <EmptyState
          title="You’re no longer in this circle"
          message="Only its households can read and send its messages."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={<StackHeader title="Messages" subtitle={circle.name} />}>
      <Thread circle={circle} initialRecipientId={toHouseholdId} />
    </Screen>
  );
}
