import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { StackHeader } from '../../components/Header/StackHeader';
import { Screen } from '../../components/Screen/Screen';
import { TextLink } from '../../components/TextLink/TextLink';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectActiveDogs } from '../../redux/selectors/household';
import { selectTriggerCandidates } from '../../redux/selectors/triggerLinks';
import { RANGE_LABEL } from '../../utils/distanceBand';
import { CandidateList } from './components/CandidateList';

const TITLE = 'Trigger dogs';

export function TriggerSetupScreen({ navigation, route }: RootScreenProps<'TriggerSetup'>) {
  const dogId = route.params?.dogId;
  const dogs = useAppSelector(selectActiveDogs).filter(({ id }) => !dogId || id === dogId);
  const candidates = useAppSelector(selectTriggerCandidates);
  const [requestedIndex, setRequestedIndex] = useState(0);

  if (dogs.length === 0 || candidates.length === 0) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <EmptyState
          title="No dogs to mark yet"
          message={`Once you and a neighbor within ${RANGE_LABEL} both have a dog here, mark who reacts to whom in Circle.`}
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  // Another member can archive a dog while this screen is open.
  const dogIndex = Math.min(requestedIndex, dogs.length - 1);
  const dog = dogs[dogIndex];
  const progress = dogs.length > 1 ? `Dog ${dogIndex + 1} of ${dogs.length}` : undefined;
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={TITLE} subtitle={progress}>
          <TextLink label="Skip" onPress={navigation.goBack} />
        </StackHeader>
      }
      footer={
        <ButtonRow>
          {dogIndex > 0 && (
            <Button
              label="Previous"
              variant="outline"
              onPress={() => setRequestedIndex(dogIndex - 1)}
            />
          )}
          {dogIndex < dogs.length - 1 ? (
            <Button label="Next dog" onPress={() => setRequestedIndex(dogIndex + 1)} />
          ) : (
            <Button label="Done" onPress={navigation.goBack} />
          )}
        </ButtonRow>
      }
    >
      <CandidateList key={dog.id} dog={dog} candidates={candidates} />
    </Screen>
  );
}
