import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../constants/theme';
import { Divider } from './Divider';

const getItemId = (item) => item.id;

/**
 * A virtualized list with gutters and dividers. With `pagedQuery` it loads the next page near the
 * end. `bottomInset` clears the tab bar on a tab root. Other props go to FlashList.
 */
export function List({ pagedQuery, bottomInset, contentStyle, ...props }) {
  const { bottom } = useSafeAreaInsets();

  function loadNextPage() {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetching) pagedQuery.fetchNextPage();
  }

  return (
    <FlashList
      keyExtractor={getItemId}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList would otherwise follow the first visible row when a search or sort moves it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: (bottomInset ?? bottom) + 16,
        ...contentStyle,
      }}
      {...props}
    />
  );
}
