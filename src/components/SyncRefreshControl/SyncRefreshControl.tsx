import { useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useAppDispatch } from '../../redux/hooks';
import { refreshSnapshot } from '../../redux/thunks/sync';

interface SyncRefreshControlProps extends ViewProps {
  /** Reloads data that is not part of the snapshot. Must not reject. */
  onReload?(): Promise<unknown>;
}

/** Pull to refresh. On Android, ScrollView passes its content and style in through viewProps. */
export function SyncRefreshControl({ onReload, ...viewProps }: SyncRefreshControlProps) {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.all([dispatch(refreshSnapshot()), onReload?.()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
      {...viewProps}
    />
  );
}
