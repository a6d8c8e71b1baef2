import DoorOpen from 'lucide-react-native/icons/door-open';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { ElapsedTime } from '../../../components/ElapsedTime/ElapsedTime';
import { GAP } from '../../../constants/layout';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { letDogsOut } from '../../../redux/thunks/stateChanges';
import type { Dog, DogState } from '../../../types/api';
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

// A long name or large text wraps the button onto its own line, which it then fills.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: GAP, columnGap: 4 },
  summary: { flexGrow: 1_000, maxWidth: '100%' },
  button: { flexGrow: 1 },
  narrowButton: { paddingHorizontal: 16 },
});
