import { memo } from 'react';
import { ConflictBadge } from '../../../components/ConflictBadge/ConflictBadge';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { ElapsedTime } from '../../../components/ElapsedTime/ElapsedTime';
import { Row } from '../../../components/Row/Row';
import { Text } from '../../../components/Text/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOffline, selectLastSyncedAt } from '../../../redux/selectors/connection';
import type { Conflict } from '../../../types/api';
import { DISTANCE_BAND_LABELS } from '../../../utils/distanceBand';
import { formatDuration } from '../../../utils/duration';

/** After a longer household name, a line break would split the distance band. */
const MAX_INLINE_NAME_LENGTH = 16;

interface NearbyDogRowProps {
  dog: Conflict;
  hasConflict: boolean;
  isInside?: boolean;
}

export const NearbyDogRow = memo(({ dog, hasConflict, isInside }: NearbyDogRowProps) => {
  const hasTwoLines = useIsNarrow() || dog.householdName.length > MAX_INLINE_NAME_LENGTH;
  const details = [dog.householdName, DISTANCE_BAND_LABELS[dog.distanceBand]];
  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={dog.dogName}
      badge={hasConflict && <ConflictBadge neighborDogId={dog.dogId} />}
      subtitle={details.join(hasTwoLines ? '\n' : ' · ')}
      trailing={
        <Text variant="rowTitle">
          {isInside ? 'Inside' : <OutingDuration startedAt={dog.stateChangedAt} />}
        </Text>
      }
    />
  );
});

/** Offline, the dog may be inside by now, so its time stops at the last sync. */
function OutingDuration({ startedAt }: { startedAt: string }) {
  const offlineSince = useAppSelector(state =>
    selectIsOffline(state) ? selectLastSyncedAt(state) : null,
  );
  return offlineSince === null ? (
    <ElapsedTime since={startedAt} />
  ) : (
    formatDuration(offlineSince - Date.parse(startedAt))
  );
}
