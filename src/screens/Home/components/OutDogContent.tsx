import House from 'lucide-react-native/icons/house';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'react-redux';
import { Button } from '../../../components/Button/Button';
import { Text } from '../../../components/Text/Text';
import { showToast } from '../../../components/Toast/showToast';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../redux/hooks';
import type { RootState } from '../../../redux/rootReducer';
import { selectOwnDogState } from '../../../redux/selectors/dogStates';
import { selectMembers } from '../../../redux/selectors/household';
import { selectUserId } from '../../../redux/selectors/session';
import { bringDogsIn, extendOutings } from '../../../redux/thunks/stateChanges';
import type { Dog, DogState } from '../../../types/api';
import { formatTimer, SECOND_MS } from '../../../utils/duration';
import { outDogContentStyles as styles } from '../HomeScreen.styles';
import { useDispatchPress } from '../useDispatchPress';
import { AutoReturnRing } from './AutoReturnRing';
import { DogSummary } from './DogSummary';

/** At the default text size. With less room, the timer wraps below the name. */
const MIN_SUMMARY_WIDTHS = { shortName: 130, longName: 210 };
const MAX_SHORT_NAME_LENGTH = 7;

/** Returns undefined for a user who has left the household. */
function selectMemberLabel(state: RootState, userId: string | undefined): string | undefined {
  return userId === selectUserId(state)
    ? 'You'
    : selectMembers(state).find(member => member.userId === userId)?.displayName;
}

function OutingTimer({ startedAt }: { startedAt: string }) {
  const elapsedMs = useNow(SECOND_MS) - Date.parse(startedAt);
  return (
    <Text role="timer" variant="timer">
      {formatTimer(elapsedMs)}
    </Text>
  );
}

export function OutDogContent({ dog, dogState }: { dog: Dog; dogState: DogState }) {
  const { outingId, stateChangedAt, stateChangedBy } = dogState;
  const store = useStore<RootState>();
  const dispatchPress = useDispatchPress();
  const { formatInstant } = useFormatTime();
  const memberLabel = useAppSelector(state => selectMemberLabel(state, stateChangedBy));
  const { fontScale } = useWindowDimensions();
  const nameSize = dog.name.length > MAX_SHORT_NAME_LENGTH ? 'longName' : 'shortName';
  const startTime = formatInstant(stateChangedAt);

  function extendOuting() {
    const result = outingId && dispatchPress(extendOutings([{ dogId: dog.id, outingId }]));
    const autoReturnAt = selectOwnDogState(store.getState(), dog.id)?.autoReturnAt;
    if (result === 'queued' && autoReturnAt) {
      showToast(`${dog.name} stays marked out until ${formatInstant(autoReturnAt)}.`);
    }
  }

  return (
    <>
      <View style={styles.summaryRow}>
        <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTHS[nameSize] * fontScale }]}>
          <DogSummary dog={dog} avatar={<AutoReturnRing dog={dog} dogState={dogState} />}>
            {memberLabel ? `Out · ${memberLabel}, ${startTime}` : `Out · since ${startTime}`}
          </DogSummary>
        </View>
        <OutingTimer startedAt={stateChangedAt} />
      </View>
      <View style={styles.buttonRow}>
        <Button
          label="Bring in"
          accessibilityLabel={`Bring in ${dog.name}`}
          icon={House}
          variant="warning"
          onPress={() => dispatchPress(bringDogsIn([dog.id]))}
          style={styles.mainButton}
        />
        <Button
          label="Still out"
          accessibilityLabel={`Still out: ${dog.name}`}
          variant="outline"
          onPress={extendOuting}
          style={styles.secondaryButton}
        />
      </View>
    </>
  );
}
