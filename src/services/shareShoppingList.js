import { listShoppingItems } from '../database/projects/shoppingRepository';
import { getShoppingSection } from '../domain/buying/shopping';
import { groupBy } from '../domain/collections';
import { getPartName, getPartSubtitle } from '../domain/inventory/part';

const READ_PAGE_SIZE = 2_000;

/** Hands the whole list to the share sheet as plain text. `t` is i18next's. */
export async function shareShoppingList({ database, shareSheet }, t) {
  const items = [];
  let cursor = null;
  do {
    const page = await listShoppingItems(database, { cursor, pageSize: READ_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);

  const sections = [...groupBy(items, getShoppingSection)].map(([section, sectionItems]) =>
    [t(`shopping.sections.${section}`), ...sectionItems.map((item) => formatItem(t, item))].join(
      '\n',
    ),
  );
  await shareSheet.shareText([t('shopping.title'), ...sections].join('\n\n'));
}

function formatItem(t, item) {
  const line = t('shopping.item', { quantity: item.quantity, name: getPartName(item) });
  const subtitle = getPartSubtitle(item);
  return subtitle ? `${line} (${subtitle})` : line;
}
