import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { SignOutButton } from '../../components/SignOutButton/SignOutButton';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { useWrite } from '../../hooks/useWrite';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsOffline } from '../../redux/selectors/connection';
import { refreshSnapshot } from '../../redux/thunks/sync';
import { styles } from './LoadingScreen.styles';

/** Home's header, status card and two dog cards. */
const CARD_HEIGHTS = [52, 100, 96, 96];

/** Shown from a sign-in until the first snapshot arrives. */
export function LoadingScreen() {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { runWrite, isBusy } = useWrite();
  const retrySync = () => runWrite(() => dispatch(refreshSnapshot()));
  return (
    <Screen>
      {isOffline ? (
        <View style={styles.error}>
          <EmptyState
            title="No connection, try again"
            message="You’re signed in, but we couldn’t load your household yet."
            action={{ label: 'Try again', isBusy, onPress: retrySync }}
          >
            <SignOutButton />
          </EmptyState>
        </View>
      ) : (
        <View style={styles.skeleton}>
          <Skeleton cardHeights={CARD_HEIGHTS} />
        </View>
      )}
    </Screen>
  );
}
