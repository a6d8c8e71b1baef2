import BellRing from 'lucide-react-native/icons/bell-ring';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { Button } from '../../../components/Button/Button';
import { ButtonRow } from '../../../components/ButtonRow/ButtonRow';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectPromptConflicts } from '../../../redux/selectors/conflictPrompt';
import { selectConflictPrompt } from '../../../redux/selectors/queue';
import { conflictPromptDismissed } from '../../../redux/slices/stateChangeQueueSlice';
import { overrideConflicts, waitForConflicts } from '../../../redux/thunks/stateChanges';
import { useAskHousehold } from '../hooks/useAskHousehold';
import { useDispatchPress } from '../hooks/useDispatchPress';
import { useTimedSelector } from '../hooks/useTimedSelector';
import { describePrompt } from '../status/describePrompt';
import { selectPromptStatus } from '../status/selectors';
import { ExpandableListCard } from './ExpandableListCard';
import { NearbyDogRow } from './NearbyDogRow';

export function ConflictSheet() {
  const isOpen = useAppSelector(state => selectConflictPrompt(state) !== null);
  return isOpen ? <OpenConflictSheet /> : null;
}

function OpenConflictSheet() {
  const dispatch = useAppDispatch();
  const dispatchPress = useDispatchPress();
  const { haptics } = usePlatform();
  const { formatInstant } = useFormatTime();
  const status = useTimedSelector(selectPromptStatus);
  const conflicts = useAppSelector(selectPromptConflicts);
  const hasInsideDog = status.ownDogs.length > 0;

  const closeSheet = () => dispatch(conflictPromptDismissed());
  const confirmLetOut = () => dispatchPress(overrideConflicts());
  const { askHousehold, pickerSheet } = useAskHousehold(
    conflicts.map(conflict => ({ ...conflict, name: conflict.dogName })),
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
  const description = describePrompt(status, formatInstant);
  if (conflicts.length === 0) {
    // One row, where "Go anyway" was: a late press on another choice cannot let a dog out.
    const buttons = (
      <ButtonRow>
        <Button label="Not now" variant="outline" onPress={closeSheet} />
        <Button label="Let out" icon={DoorOpen} onPress={confirmLetOut} />
      </ButtonRow>
    );
    return <Sheet {...description} onClose={closeSheet} footer={buttons} />;
  }
  const choices = (
    <>
      <Button
        label="Wait and remind me"
        icon={BellRing}
        onPress={() => dispatchPress(waitForConflicts())}
      />
      <Button
        label="Ask them"
        icon={MessageCircle}
        variant="tonal"
        disabled={status.connectionStatus === 'offline'}
        onPress={askHousehold}
      />
      <Button label="Go anyway" variant="outline" onPress={confirmLetOut} />
    </>
  );
  return (
    <Sheet {...description} onClose={closeSheet} footer={choices}>
      <ExpandableListCard
        items={conflicts}
        renderItem={conflict => <NearbyDogRow key={conflict.dogId} dog={conflict} hasConflict />}
        isInset
      />
    </Sheet>
  );
}
