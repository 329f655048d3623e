import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Loadable} from '../../hooks/Loadable';
import {useIsOffline} from '../../hooks/useIsOffline';

/** Returns the `refreshControl` of a list. Background refetches do not show it. */
export function usePullToRefresh(
  ...sources: Loadable<unknown>[]
): ReactElement<RefreshControlProps> {
  const {colors} = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshSources(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all(sources.map(source => source.refetch()));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={refreshSources}
      tintColor={colors.muted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
