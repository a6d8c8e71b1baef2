import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge/Badge';
import { Text } from '../../../components/Text/Text';
import type { RootState } from '../../../redux/rootReducer';
import { selectClockOffsetMs, selectIsOffline } from '../../../redux/selectors/connection';
import { selectQueueEntries } from '../../../redux/selectors/queue';
import type { Dog } from '../../../types/api';
import { dogSummaryStyles as styles } from '../HomeScreen.styles';
import { useTimedSelector } from '../useTimedSelector';

/** A response within this time shows no marker, which would only flash. */
const PENDING_DELAY_MS = 1_000;

interface DogSummaryProps {
  dog: Dog;
  avatar: ReactNode;
  /** The line below the name. */
  children: ReactNode;
}

function selectHasDelayedEntry(state: RootState, dogId: string, now: number): boolean {
  const entry = selectQueueEntries(state).find(candidate => candidate.dogId === dogId);
  if (!entry) {
    return false;
  }
  const queuedMs = now - selectClockOffsetMs(state) - entry.pressedAt;
  return selectIsOffline(state) || queuedMs >= PENDING_DELAY_MS;
}

export function DogSummary({ dog, avatar, children }: DogSummaryProps) {
  const isPending = useTimedSelector((state, now) => selectHasDelayedEntry(state, dog.id, now));
  return (
    <View style={styles.summary}>
      {avatar}
      <View accessible style={styles.text}>
        <Text variant="heading">{dog.name}</Text>
        <Text variant="caption" color="textMuted">
          {children}
        </Text>
        {isPending && (
          <View style={styles.badge}>
            <Badge label="Pending" tone="warning" icon={Clock} />
          </View>
        )}
      </View>
    </View>
  );
}
