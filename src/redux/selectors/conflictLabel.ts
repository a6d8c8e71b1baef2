import { createOwnPhrase } from '../../utils/dogPhrases';
import type { RootState } from '../rootReducer';
import { selectLinkedDogNames } from './circleMembers';

/** Only an own trigger link names a dog; any other conflict reads "May bark". */
export function selectConflictLabel(state: RootState, conflictingDogId: string): string {
  const names = selectLinkedDogNames(state, conflictingDogId);
  if (names.length === 0) {
    return 'May bark';
  }
  const { text, isPlural } = createOwnPhrase(names);
  return `${text} ${isPlural ? 'react' : 'reacts'}`;
}
