import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { refreshQueries } from '../api/cache';
import { useColors } from '../theme';

/** A list's `refreshControl`, which reads again whatever is on screen. */
export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  const { link } = useColors();

  async function refresh() {
    setRefreshing(true);
    await refreshQueries();
    setRefreshing(false);
  }

  return (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={link} colors={[link]} />
  );
}
