import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import type { TabParamList } from '../../../navigation/types';
import { useAppSelector } from '../../../redux/hooks';
import type { RootState } from '../../../redux/rootReducer';
import { selectConnectionStatus, selectHasSnapshot } from '../../../redux/selectors/connection';
import { selectConflicts } from '../../../redux/selectors/dogStates';
import { selectOutDogs } from '../../../redux/selectors/ownDogs';
import { letDogsOut } from '../../../redux/thunks/stateChanges';
import { useDispatchPress } from './useDispatchPress';

/**
 * A notification opens the app on cached data. A let-out that this data would refuse waits for the
 * sync in flight; any other starts at once, because the server checks it again.
 */
function selectCanStartLetOut(state: RootState, dogIds: string[]): boolean {
  const isRefused =
    selectConflicts(state, dogIds).length > 0 ||
    selectOutDogs(state).some(dog => dogIds.includes(dog.id));
  return selectHasSnapshot(state) && !(isRefused && selectConnectionStatus(state) === 'updating');
}

/** Starts a let-out for the letOutDogIds route parameter, then clears the parameter. */
export function useLetOutParameter(): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Home'>>();
  const dogIds = useRoute<RouteProp<TabParamList, 'Home'>>().params?.letOutDogIds;
  const dispatchPress = useDispatchPress();
  const canStart = useAppSelector(state => dogIds && selectCanStartLetOut(state, dogIds));

  useEffect(() => {
    if (dogIds && canStart) {
      navigation.setParams({ letOutDogIds: undefined });
      dispatchPress(letDogsOut(dogIds));
    }
  }, [canStart, dispatchPress, dogIds, navigation]);
}
