import BellRing from 'lucide-react-native/icons/bell-ring';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { Button } from '../../../components/Button/Button';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectPromptConflicts } from '../../../redux/selectors/conflictPrompt';
import { selectConflictPrompt } from '../../../redux/selectors/queue';
import { conflictPromptDismissed } from '../../../redux/slices/stateChangeQueueSlice';
import {
  overrideConflicts,
  startWaiting,
  waitForConflicts,
} from '../../../redux/thunks/stateChanges';
import type { Conflict } from '../../../types/api';
import { describePrompt } from '../status/describePrompt';
import { selectPromptStatus } from '../status/selectors';
import { useAskHousehold } from '../useAskHousehold';
import { useDispatchPress } from '../useDispatchPress';
import { useTimedSelector } from '../useTimedSelector';
import { ExpandableListCard } from './ExpandableListCard';
import { NearbyDogRow } from './NearbyDogRow';

export function ConflictSheet() {
  const prompt = useAppSelector(selectConflictPrompt);
  return prompt && <OpenConflictSheet initialConflicts={prompt.conflicts} />;
}

function OpenConflictSheet({ initialConflicts }: { initialConflicts: Conflict[] }) {
  const dispatch = useAppDispatch();
  const dispatchPress = useDispatchPress();
  const { haptics } = usePlatform();
  const { formatInstant } = useFormatTime();
  const status = useTimedSelector(selectPromptStatus);
  const conflicts = useAppSelector(selectPromptConflicts);
  const hasInsideDog = status.ownDogs.length > 0;
  const hasConflict = conflicts.length > 0;
  const turn = hasConflict ? undefined : status.neighborTurn;

  const closeSheet = () => dispatch(conflictPromptDismissed());
  const confirmLetOut = () => dispatchPress(overrideConflicts());
  const confirmWait = () =>
    dispatchPress(turn ? startWaiting(turn.ownDogs.map(dog => dog.id)) : waitForConflicts());
  const { askHousehold, pickerSheet } = useAskHousehold(
    turn?.neighborDogs ?? conflicts.map(conflict => ({ ...conflict, name: conflict.dogName })),
    closeSheet,
  );

  useEffect(() => {
    haptics.triggerFeedback('warning');
  }, [haptics]);

  useEffect(() => {
    if (!hasInsideDog) {
      dispatch(conflictPromptDismissed());
    }
  }, [dispatch, hasInsideDog]);

  if (pickerSheet) {
    return pickerSheet;
  }
  const waitChoices = (
    <>
      <Button label="Wait and remind me" icon={BellRing} onPress={confirmWait} />
      <Button
        label="Ask them"
        icon={MessageCircle}
        variant="tonal"
        disabled={status.connectionStatus === 'offline'}
        onPress={askHousehold}
      />
      <Button key="letOut" label="Go anyway" variant="outline" onPress={confirmLetOut} />
    </>
  );
  // "Let out" takes the position and the key of "Go anyway", so that a press during the change
  // lets a dog out only if it was meant to.
  const clearChoices = (
    <>
      <Button key="close" label="Not now" variant="outline" onPress={closeSheet} />
      <Button key="letOut" label="Let out" icon={DoorOpen} onPress={confirmLetOut} />
    </>
  );
  return (
    <Sheet
      {...describePrompt(status, formatInstant)}
      onClose={closeSheet}
      footer={hasConflict || turn ? waitChoices : clearChoices}
    >
      <ExpandableListCard
        items={hasConflict ? conflicts : initialConflicts}
        renderItem={dog => (
          <NearbyDogRow
            key={dog.dogId}
            dog={dog}
            hasConflict={hasConflict}
            isInside={!hasConflict}
          />
        )}
        isInset
      />
    </Sheet>
  );
}
