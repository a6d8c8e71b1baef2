import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { StackHeader } from '../../components/Header/StackHeader';
import { HomeTimeBanner } from '../../components/HomeTimeBanner/HomeTimeBanner';
import { OfflineBanner } from '../../components/OfflineBanner/OfflineBanner';
import { Screen } from '../../components/Screen/Screen';
import { useScreenContentStyle } from '../../components/Screen/useScreenContentStyle';
import { SyncRefreshControl } from '../../components/SyncRefreshControl/SyncRefreshControl';
import { useActivity } from '../../hooks/useActivity';
import { useNow } from '../../hooks/useNow';
import { usePagedList } from '../../hooks/usePagedList';
import { useReloadOnOutingChange } from '../../hooks/useReloadOnOutingChange';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectHouseholdTimeZone } from '../../redux/selectors/household';
import { groupOutingsByDay } from '../../utils/activity';
import { MINUTE_MS } from '../../utils/duration';
import { convertInstantToWallClock } from '../../utils/timeZone';
import { styles } from './ActivityScreen.styles';
import { ActivityPlaceholder } from './components/ActivityPlaceholder';
import { HistoryDay } from './components/HistoryDay';
import { HistoryFooter } from './components/HistoryFooter';
import { SuggestionCard } from './components/SuggestionCard';
import { WeekCard } from './components/WeekCard';

export function ActivityScreen({ navigation }: RootScreenProps<'Activity'>) {
  const { api } = useRuntime();
  const contentStyle = useScreenContentStyle();
  const timeZone = useAppSelector(selectHouseholdTimeZone);
  const summary = useActivity();
  const history = usePagedList(api.listOutings);
  useReloadOnOutingChange(history.reload);
  const days = useMemo(
    () => history.items && groupOutingsByDay(history.items, timeZone),
    [history.items, timeZone],
  );
  const today = convertInstantToWallClock(useNow(MINUTE_MS), timeZone).date;
  const reloadAll = () => Promise.all([summary.reload(), history.reload()]);
  const header = <StackHeader title="Activity" subtitle="Only your household sees this" />;

  if (!summary.activity || !days) {
    return (
      <Screen header={header}>
        <ActivityPlaceholder
          errorMessage={summary.errorMessage ?? history.errorMessage}
          onRetry={reloadAll}
        />
      </Screen>
    );
  }

  const isEmpty = days.length === 0 && !history.hasMore;
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={days}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <HistoryDay day={item} today={today} />}
        initialNumToRender={2}
        onEndReached={history.loadMore}
        contentContainerStyle={contentStyle}
        refreshControl={<SyncRefreshControl onReload={reloadAll} />}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            <OfflineBanner />
            <HomeTimeBanner />
            <ErrorBanner message={summary.errorMessage} onRetry={reloadAll} />
            {isEmpty ? (
              <EmptyState
                title="No outings yet"
                message="Each time a dog goes out, you’ll see here how calm it was."
                action={{
                  label: 'Go to Home',
                  onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
                }}
              />
            ) : (
              <WeekCard activity={summary.activity} />
            )}
            <SuggestionCard activity={summary.activity} />
          </>
        }
        ListFooterComponent={<HistoryFooter history={history} />}
      />
    </Screen>
  );
}
