import { memo } from 'react';
import { Card } from '../../../components/Card/Card';
import { useAppSelector } from '../../../redux/hooks';
import { selectOwnDogState } from '../../../redux/selectors/dogStates';
import type { Dog } from '../../../types/api';
import { InsideDogContent } from './InsideDogContent';
import { OutDogContent } from './OutDogContent';

export const DogCard = memo(({ dog }: { dog: Dog }) => {
  const dogState = useAppSelector(state => selectOwnDogState(state, dog.id));
  if (!dogState) {
    return null;
  }
  return (
    <Card role="group" aria-label={dog.name}>
      {dogState.state === 'out' ? (
        <OutDogContent dog={dog} dogState={dogState} />
      ) : (
        <InsideDogContent dog={dog} dogState={dogState} />
      )}
    </Card>
  );
});
