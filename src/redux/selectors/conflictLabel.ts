import { joinNames } from '../../utils/text';
import type { RootState } from '../rootReducer';
import { selectNeighborDogsById } from './circles';
import { selectActiveDogs, selectTriggerLinks } from './household';

/** Only an own trigger link names a dog; any other conflict reads "May bark". */
export function selectConflictLabel(state: RootState, neighborDogId: string): string | undefined {
  if (!selectNeighborDogsById(state)[neighborDogId]?.conflictingDogIds.length) {
    return undefined;
  }
  const links = selectTriggerLinks(state).filter(link => link.toDogId === neighborDogId);
  const names = selectActiveDogs(state)
    .filter(dog => links.some(link => link.fromDogId === dog.id))
    .map(dog => dog.name);
  switch (names.length) {
    case 0:
      return 'May bark';
    case 1:
      return `${names[0]} reacts`;
    case 2:
      return `${joinNames(names)} react`;
    default:
      return `${names.length} of your dogs react`;
  }
}
