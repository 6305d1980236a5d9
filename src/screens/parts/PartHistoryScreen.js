import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Header } from '../../components/layout/Header';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { getPartTitle } from '../../domain/inventory/part';
import { usePart } from '../../hooks/useParts';
import { useStockHistory } from '../../hooks/useStock';
import { HistoryRow } from './HistoryRow';

export function PartHistoryScreen({ route }) {
  const { t } = useTranslation();
  const { data: part } = usePart(route.params.partId);
  const query = useStockHistory(route.params.partId);

  return (
    <Screen>
      <Header title={t('parts.detail.history')} subtitle={part && getPartTitle(part)} />
      <QueryContent query={query}>
        {(entries) => (
          <List
            data={entries}
            pagedQuery={query}
            keyExtractor={(entry) => String(entry.id)}
            renderItem={({ item }) => <HistoryRow entry={item} style={styles.row} />}
            ListEmptyComponent={
              <EmptyState
                icon="time-outline"
                title={t('parts.detail.noHistory')}
                message={t('parts.detail.noHistoryMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
});
