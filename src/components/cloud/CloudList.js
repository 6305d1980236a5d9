import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { useScrollReset } from '../../hooks/useScrollReset';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../controls/Button';
import { SkeletonRows } from '../feedback/SkeletonRows';
import { List } from '../layout/List';
import { ScrollContent } from '../layout/ScrollContent';
import { Text } from '../Text';
import { ConnectionState } from './ConnectionState';

const getCloudId = (item) => item.cloudId;

/** A `useCloudList` in every state, with paging and pull to refresh. Other props go to List. */
export function CloudList({ list, placeholder = <SkeletonRows />, emptyState, ...props }) {
  const { colors } = useTheme();
  const listRef = useScrollReset(list.searchText);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  }

  if (!list.items && list.isDegraded) {
    return (
      <ScrollContent bottomInset={props.bottomInset}>
        <ConnectionState query={list} />
      </ScrollContent>
    );
  }
  if (!list.items || (list.isPreviousSearch && list.items.length === 0)) return placeholder;

  return (
    <View
      aria-busy={list.isPreviousSearch}
      style={[styles.list, list.isPreviousSearch && styles.stale]}
    >
      <List
        ref={listRef}
        data={list.items}
        keyExtractor={getCloudId}
        pagedQuery={list.isDegraded ? null : list}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.link}
            colors={[colors.link]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={list.items.length > 0 ? <ListFooter list={list} /> : null}
        {...props}
      />
    </View>
  );
}

function ListFooter({ list }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasNextPage, isCached, isOffline, isFetching, error } = list;

  function renderStatus() {
    if (!hasNextPage && !isCached) return <Text variant="caption">{t('library.list.end')}</Text>;
    if (isOffline) return <Text variant="caption">{t('library.list.connectForMore')}</Text>;
    if (isFetching) {
      return <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />;
    }
    return (
      <Button
        variant="outline"
        label={t(error ? 'common.retry' : 'common.showMore')}
        onPress={hasNextPage ? list.fetchNextPage : list.refetch}
      />
    );
  }

  return <View style={styles.footer}>{renderStatus()}</View>;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  stale: { opacity: 0.5 },
  footer: { minHeight: 60, alignItems: 'center', justifyContent: 'center' },
});
