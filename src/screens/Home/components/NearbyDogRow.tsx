import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { Badge } from '../../../components/Badge/Badge';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { ElapsedTime } from '../../../components/ElapsedTime/ElapsedTime';
import { Row } from '../../../components/Row/Row';
import { Text } from '../../../components/Text/Text';
import { useAppSelector } from '../../../redux/hooks';
import type { RootState } from '../../../redux/rootReducer';
import { selectIsOffline, selectLastSyncedAt } from '../../../redux/selectors/connection';
import { selectActiveDogs, selectTriggerLinks } from '../../../redux/selectors/household';
import type { Conflict } from '../../../types/api';
import { DISTANCE_BAND_LABELS } from '../../../utils/distanceBand';
import { formatDuration } from '../../../utils/duration';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { createOwnPhrase } from '../status/dogPhrases';

interface NearbyDogRowProps {
  dog: Conflict;
  hasConflict: boolean;
}

function selectConflictLabel(state: RootState, neighborDogId: string): string {
  const links = selectTriggerLinks(state).filter(link => link.toDogId === neighborDogId);
  const dogs = selectActiveDogs(state).filter(dog => links.some(link => link.fromDogId === dog.id));
  if (dogs.length === 0) {
    return 'May bark';
  }
  const { text, isPlural } = createOwnPhrase(dogs);
  return `${text} ${isPlural ? 'react' : 'reacts'}`;
}

export const NearbyDogRow = memo(({ dog, hasConflict }: NearbyDogRowProps) => {
  const isNarrow = useIsNarrow();
  const details = [dog.householdName, DISTANCE_BAND_LABELS[dog.distanceBand]];
  const label = useAppSelector(state => hasConflict && selectConflictLabel(state, dog.dogId));
  // Offline, the dog may be inside by now, so its time stops at the last sync.
  const offlineSince = useAppSelector(state =>
    selectIsOffline(state) ? selectLastSyncedAt(state) : null,
  );
  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={dog.dogName}
      badge={label && <Badge label={label} tone="warning" icon={Zap} />}
      subtitle={details.join(isNarrow ? '\n' : ' · ')}
      trailing={
        <Text variant="rowTitle">
          {offlineSince === null ? (
            <ElapsedTime since={dog.stateChangedAt} />
          ) : (
            formatDuration(offlineSince - Date.parse(dog.stateChangedAt))
          )}
        </Text>
      }
    />
  );
});
