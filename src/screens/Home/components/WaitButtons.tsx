import { Button } from '../../../components/Button/Button';
import { ButtonRow } from '../../../components/ButtonRow/ButtonRow';
import { letDogsOut, stopWaiting } from '../../../redux/thunks/stateChanges';
import { useAskHousehold } from '../hooks/useAskHousehold';
import { useDispatchPress } from '../hooks/useDispatchPress';
import type { Status } from '../status/deriveStatus';

interface WaitButtonsProps {
  status: Status;
  waitingDogIds: string[];
}

function getAwaitedDogs(status: Status) {
  if (status.kind !== 'waiting') {
    return [];
  }
  return status.blockingDogs.length > 0 ? status.blockingDogs : status.precedingDogs;
}

export function WaitButtons({ status, waitingDogIds }: WaitButtonsProps) {
  const dispatchPress = useDispatchPress();
  const awaitedDogs = getAwaitedDogs(status);
  const { askHousehold, pickerSheet } = useAskHousehold(awaitedDogs);
  return (
    <>
      <ButtonRow>
        {awaitedDogs.length > 0 && (
          <Button label="Ask them" variant="surface" size="compact" onPress={askHousehold} />
        )}
        {status.kind === 'ownTurn' && (
          <Button
            label="Let out"
            size="compact"
            onPress={() => dispatchPress(letDogsOut(status.ownDogs.map(dog => dog.id)))}
          />
        )}
        <Button
          label="Stop waiting"
          variant="surface"
          size="compact"
          onPress={() => dispatchPress(stopWaiting(waitingDogIds))}
        />
      </ButtonRow>
      {pickerSheet}
    </>
  );
}
