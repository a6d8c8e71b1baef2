import DoorOpen from 'lucide-react-native/icons/door-open';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { ElapsedTime } from '../../../components/ElapsedTime/ElapsedTime';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { letDogsOut } from '../../../redux/thunks/stateChanges';
import type { Dog, DogState } from '../../../types/api';
import { insideDogContentStyles as styles } from '../HomeScreen.styles';
import { selectWaits } from '../status/selectors';
import { useDispatchPress } from '../useDispatchPress';
import { useTimedSelector } from '../useTimedSelector';
import { DogSummary } from './DogSummary';

export function InsideDogContent({ dog, dogState }: { dog: Dog; dogState: DogState }) {
  const dispatchPress = useDispatchPress();
  const isNarrow = useIsNarrow();
  const isWaiting = useTimedSelector((state, now) =>
    selectWaits(state, now).some(wait => wait.dog.id === dog.id),
  );
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <DogSummary dog={dog} avatar={<DogAvatar dog={dog} size={isNarrow ? 44 : 60} />}>
          Inside · {isWaiting ? 'waiting' : <ElapsedTime since={dogState.stateChangedAt} />}
        </DogSummary>
      </View>
      <Button
        label="Let out"
        accessibilityLabel={`Let out ${dog.name}`}
        icon={isNarrow ? undefined : DoorOpen}
        onPress={() => dispatchPress(letDogsOut([dog.id]))}
        style={[styles.button, isNarrow && styles.narrowButton]}
      />
    </View>
  );
}
