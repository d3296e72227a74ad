import { FlatList, StyleSheet, View } from 'react-native';
import { dubaiDay } from '../../rules/time.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { serverNow } from '../stores/clock';
import { space } from '../theme';
import { formatDay } from '../utils/format';
import { Stack } from './layout';
import { Failure, Loading, QueryState } from './states';
import { Text } from './Text';

/**
 * An endless list over `usePaged`, with its loading, failed and `empty` states. `byDay` names the
 * time field by whose Dubai day the rows are grouped.
 */
export function PagedList({ query, renderItem, header, empty, byDay, columns = 1, ...rest }) {
  const items = query.data?.items ?? [];

  const startsDay = (index) =>
    index === 0 || dubaiDay(items[index][byDay]) !== dubaiDay(items[index - 1][byDay]);

  const row = ({ item, index }) => (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      {byDay && startsDay(index) && (
        <Text variant="caption" bold color="quiet" role="heading" aria-level={2} style={styles.day}>
          {formatDay(item[byDay], serverNow())}
        </Text>
      )}
      {renderItem(item, index)}
    </View>
  );

  function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // A refresh in flight is left to finish, or the rows above would stay out of date.
    const join = () => query.fetchNextPage({ cancelRefetch: false });
    if (query.isFetching) join().then(join);
    else join();
  }

  return (
    <FlatList
      key={columns}
      data={items}
      numColumns={columns}
      renderItem={row}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      windowSize={7}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <Stack style={styles.cell}>{header}</Stack> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          <QueryState query={query}>{() => empty}</QueryState>
        </View>
      }
      ListFooterComponent={
        <View style={styles.cell}>
          {query.isFetchingNextPage ? (
            <Loading />
          ) : (
            query.isFetchNextPageError && <Failure error={query.error} onRetry={loadMore} />
          )}
        </View>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.page - space.gap / 2, paddingBottom: space.page },
  cell: { padding: space.gap / 2 },
  day: { marginTop: space.xs, marginBottom: space.sm },
});
