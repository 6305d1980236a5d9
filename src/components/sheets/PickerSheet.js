import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../constants/theme';
import { QueryContent } from '../feedback/QueryContent';
import { SearchField } from '../fields/SearchField';
import { List } from '../layout/List';
import { Text } from '../Text';
import { Sheet } from './Sheet';

/**
 * A searchable list in a sheet. `header` goes between the search field and the items of `query`
 * that pass `filterItem`. `searchProps` go to the SearchField.
 */
export function PickerSheet({
  title,
  searchProps,
  query,
  filterItem = Boolean,
  header,
  renderItem,
  emptyMessage,
  footer,
  onClose,
}) {
  const emptyText = (
    <Text color="onSurfaceVariant" style={styles.empty}>
      {emptyMessage}
    </Text>
  );
  return (
    <Sheet isFullHeight title={title} footer={footer} onClose={onClose}>
      <SearchField style={styles.search} {...searchProps} />
      <View style={styles.header}>{header}</View>
      <QueryContent query={query}>
        {(items) => (
          <List
            data={items.filter(filterItem)}
            pagedQuery={query}
            renderItem={({ item }) => renderItem(item)}
            ListEmptyComponent={emptyMessage ? emptyText : null}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginVertical: 6 },
  header: { paddingHorizontal: GUTTER },
  empty: { paddingVertical: 28, textAlign: 'center' },
});
