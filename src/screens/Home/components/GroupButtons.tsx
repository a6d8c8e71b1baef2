import DoorOpen from 'lucide-react-native/icons/door-open';
import House from 'lucide-react-native/icons/house';
import { memo } from 'react';
import { Button } from '../../../components/Button/Button';
import { ButtonRow } from '../../../components/ButtonRow/ButtonRow';
import { useAppSelector } from '../../../redux/hooks';
import { selectInsideDogs, selectOutDogs } from '../../../redux/selectors/ownDogs';
import { bringDogsIn, letDogsOut } from '../../../redux/thunks/stateChanges';
import { useDispatchPress } from '../hooks/useDispatchPress';

/** Moves several dogs with one press. A single dog has the button on its card. */
export const GroupButtons = memo(() => {
  const dispatchPress = useDispatchPress();
  const insideDogIds = useAppSelector(selectInsideDogs).map(dog => dog.id);
  const outDogIds = useAppSelector(selectOutDogs).map(dog => dog.id);
  const quantifier = insideDogIds.length + outDogIds.length === 2 ? 'both' : 'all';
  const canLetOut = insideDogIds.length > 1;
  const canBringIn = outDogIds.length > 1;
  if (!canLetOut && !canBringIn) {
    return null;
  }
  return (
    <ButtonRow>
      {canLetOut && (
        <Button
          label={`Let ${quantifier} out`}
          icon={DoorOpen}
          variant="surface"
          size="compact"
          onPress={() => dispatchPress(letDogsOut(insideDogIds))}
        />
      )}
      {canBringIn && (
        <Button
          label={`Bring ${quantifier} in`}
          icon={House}
          variant="surface"
          size="compact"
          onPress={() => dispatchPress(bringDogsIn(outDogIds))}
        />
      )}
    </ButtonRow>
  );
});
