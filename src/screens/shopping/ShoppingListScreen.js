import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { RowCard } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { SectionList } from '../../components/layout/SectionList';
import { AffiliateNotice } from '../../components/retailer/AffiliateNotice';
import { Text } from '../../components/Text';
import { getShoppingSection } from '../../domain/buying/shopping';
import {
  useShareShoppingList,
  useShoppingItems,
  useShoppingSummary,
} from '../../hooks/useShopping';
import { ShoppingProjectsSheet } from './ShoppingProjectsSheet';
import { ShoppingRow } from './ShoppingRow';

export function ShoppingListScreen() {
  const { t } = useTranslation();
  const { data: summary } = useShoppingSummary();
  const query = useShoppingItems();
  const share = useShareShoppingList();
  const [isProjectsSheetOpen, setIsProjectsSheetOpen] = useState(false);
  const hasItems = summary?.itemCount > 0;

  const projectsCard = summary?.projectCount > 0 && (
    <RowCard>
      <ListRow
        hasChevron
        icon="construct-outline"
        title={t('shopping.projects.title')}
        subtitle={t('shopping.projects.summary', {
          listedCount: summary.listedProjectCount,
          count: summary.projectCount,
        })}
        onPress={() => setIsProjectsSheetOpen(true)}
      />
    </RowCard>
  );

  const renderHeading = (item) => (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {t(`shopping.sections.${getShoppingSection(item)}`)}
      </Text>
      {item === query.data[0] && <AffiliateNotice />}
    </View>
  );

  const emptyState = (
    <EmptyState
      icon="cart-outline"
      title={t('shopping.empty.title')}
      message={t('shopping.empty.message')}
      style={styles.empty}
    />
  );

  return (
    <Screen>
      <Header
        title={t('shopping.title')}
        subtitle={hasItems && t('shopping.toBuy', { count: summary.itemCount })}
      >
        {hasItems && (
          <IconButton
            icon="share-outline"
            label={t('shopping.share')}
            isLoading={share.isPending}
            onPress={() => share.mutate()}
          />
        )}
      </Header>
      <QueryContent query={query}>
        {(items) => (
          <SectionList
            isPlain
            items={items}
            pagedQuery={query}
            getSectionKey={getShoppingSection}
            renderHeading={renderHeading}
            renderItem={(item) => <ShoppingRow item={item} />}
            ListHeaderComponent={projectsCard || null}
            ListEmptyComponent={emptyState}
            contentStyle={styles.content}
          />
        )}
      </QueryContent>
      {isProjectsSheetOpen && (
        <ShoppingProjectsSheet onClose={() => setIsProjectsSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  empty: { marginTop: 48 },
});
