import { Button } from '../../../components/Button/Button';
import { ButtonRow } from '../../../components/ButtonRow/ButtonRow';
import { letDogsOut, stopWaiting } from '../../../redux/thunks/stateChanges';
import { listAwaitedDogs, type Wait } from '../status/waitQueue';
import { useAskHousehold } from '../useAskHousehold';
import { useDispatchPress } from '../useDispatchPress';

const getDogIds = (waits: Wait[]) => waits.map(wait => wait.dog.id);

/** Always two buttons, so that a failed sync cannot move "Stop waiting" under a press. */
export function WaitButtons({ waits }: { waits: Wait[] }) {
  const dispatchPress = useDispatchPress();
  const { askHousehold, pickerSheet } = useAskHousehold(listAwaitedDogs(waits));
  const clearWaits = waits.filter(wait => wait.isClear);
  return (
    <>
      <ButtonRow>
        {clearWaits.length > 0 ? (
          <Button
            label="Let out"
            size="compact"
            onPress={() => dispatchPress(letDogsOut(getDogIds(clearWaits)))}
          />
        ) : (
          <Button label="Ask them" variant="surface" size="compact" onPress={askHousehold} />
        )}
        <Button
          label="Stop waiting"
          variant="surface"
          size="compact"
          onPress={() => dispatchPress(stopWaiting(getDogIds(waits)))}
        />
      </ButtonRow>
      {pickerSheet}
    </>
  );
}
