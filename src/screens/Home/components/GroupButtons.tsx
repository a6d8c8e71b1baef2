import DoorOpen from 'lucide-react-native/icons/door-open';
import House from 'lucide-react-native/icons/house';
import { memo } from 'react';
import { Button, type ButtonProps } from '../../../components/Button/Button';
import { ButtonRow } from '../../../components/ButtonRow/ButtonRow';
import { useAppSelector } from '../../../redux/hooks';
import type { RootState } from '../../../redux/rootReducer';
import { selectInsideDogs, selectOutDogs } from '../../../redux/selectors/dogStates';
import { selectActiveDogs } from '../../../redux/selectors/household';
import { bringDogsIn, letDogsOut } from '../../../redux/thunks/stateChanges';
import { selectAdvice } from '../status/selectors';
import { useDispatchPress } from '../useDispatchPress';
import { useTimedSelector } from '../useTimedSelector';
import { AdviceButton } from './AdviceButton';

const selectQuantifier = (state: RootState) =>
  selectActiveDogs(state).length === 2 ? 'both' : 'all';
const selectHasInsideGroup = (state: RootState) => selectInsideDogs(state).length > 1;
const selectHasOutGroup = (state: RootState) => selectOutDogs(state).length > 1;

/**
 * The status card's buttons for several dogs; a single dog has the button on its card. The advice
 * replaces the let-out instead of removing it, so that the card keeps its height.
 */
export const GroupButtons = memo(() => {
  const hasInsideGroup = useAppSelector(selectHasInsideGroup);
  const hasOutGroup = useAppSelector(selectHasOutGroup);
  const advice = useTimedSelector(selectAdvice);
  if (!hasInsideGroup && !hasOutGroup) {
    return null;
  }
  if (advice) {
    return hasOutGroup ? <GroupBringInButton /> : <AdviceButton advice={advice} />;
  }
  return (
    <ButtonRow>
      {hasInsideGroup && <GroupLetOutButton variant="surface" />}
      {hasOutGroup && <GroupBringInButton />}
    </ButtonRow>
  );
});

/** Keeps the group let-out available below the dog cards while the status card advises against it. */
export function SecondaryLetOutButton() {
  const isVisible = useTimedSelector(
    (state, now) => selectHasInsideGroup(state) && selectAdvice(state, now) !== undefined,
  );
  return isVisible ? <GroupLetOutButton variant="outline" /> : null;
}

function GroupLetOutButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const dispatchPress = useDispatchPress();
  const quantifier = useAppSelector(selectQuantifier);
  const dogIds = useAppSelector(selectInsideDogs).map(dog => dog.id);
  return (
    <Button
      label={`Let ${quantifier} out`}
      icon={DoorOpen}
      variant={variant}
      size="compact"
      onPress={() => dispatchPress(letDogsOut(dogIds))}
    />
  );
}

function GroupBringInButton() {
  const dispatchPress = useDispatchPress();
  const quantifier = useAppSelector(selectQuantifier);
  const dogIds = useAppSelector(selectOutDogs).map(dog => dog.id);
  return (
    <Button
      label={`Bring ${quantifier} in`}
      icon={House}
      variant="surface"
      size="compact"
      onPress={() => dispatchPress(bringDogsIn(dogIds))}
    />
  );
}
