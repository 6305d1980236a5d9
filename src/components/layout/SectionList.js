import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Divider } from './Divider';
import { List } from './List';

const getRowType = (row) => (row.isHeading ? 'heading' : 'item');

/**
 * A virtualized list that looks like one RowCard per section. Items of a section are adjacent and
 * have the same `getSectionKey(item)`. `renderHeading` takes the section's first item. `isPlain`
 * omits the cards, for rows that need the full width.
 */
export function SectionList({
  items,
  getSectionKey,
  renderHeading,
  renderItem,
  isPlain = false,
  ...props
}) {
  const styles = useStyles();

  function renderRow({ item: { item, isHeading, isFirst, isLast } }) {
    if (isHeading)
      return (
        <View style={[styles.heading, isPlain && styles.plainHeading]}>{renderHeading(item)}</View>
      );
    return (
      <View style={!isPlain && [styles.item, isFirst && styles.first, isLast && styles.last]}>
        {renderItem(item)}
        {!isLast && <Divider />}
      </View>
    );
  }

  return (
    <List
      data={createRows(items, getSectionKey)}
      renderItem={renderRow}
      getItemType={getRowType}
      ItemSeparatorComponent={null}
      {...props}
    />
  );
}

function createRows(items, getSectionKey) {
  const keys = items.map(getSectionKey);
  return items.flatMap((item, index) => {
    const isFirst = keys[index] !== keys[index - 1];
    const row = { id: item.id, item, isFirst, isLast: keys[index] !== keys[index + 1] };
    return isFirst ? [{ id: `heading:${keys[index]}`, item, isHeading: true }, row] : [row];
  });
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { paddingTop: 18, paddingBottom: 8 },
  plainHeading: { paddingBottom: 0 },
  item: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
