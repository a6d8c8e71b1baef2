import { Badge } from '../../../components/Badge/Badge';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { ElapsedTime } from '../../../components/ElapsedTime/ElapsedTime';
import { Row, type RowProps } from '../../../components/Row/Row';
import type { Dog, DogState, NeighborDog } from '../../../types/api';

interface DogRowProps extends Pick<RowProps, 'trailing' | 'onPress'> {
  dog: Dog | NeighborDog;
  /** Undefined means inside. */
  dogState: DogState | undefined;
  detail?: string;
}

export function DogRow({ dog, dogState, detail, ...rowProps }: DogRowProps) {
  const isOut = dogState?.state === 'out';
  const outLabel = isOut && (
    <>
      Out · <ElapsedTime since={dogState.stateChangedAt} />
    </>
  );
  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={dog.name}
      badge={isOut && <Badge tone="warning" label={outLabel} />}
      subtitle={[!isOut && 'Inside', detail].filter(Boolean).join(' · ')}
      hasChevron={false}
      {...rowProps}
    />
  );
}
