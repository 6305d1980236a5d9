import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RowCard } from '../../components/layout/Card';
import { Footer } from '../../components/layout/Footer';
import { IconTile } from '../../components/layout/IconTile';
import { List } from '../../components/layout/List';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { summarizePlan } from '../../domain/csv/importPlanner';
import { useFormatters } from '../../hooks/useFormatters';
import { useUndoImport } from '../../hooks/useImport';
import { getErrorMessage } from '../../i18n/errorMessage';
import { PlannedRow } from './PlannedRow';

function listCounts({ newPartCount, existingPartCount }, result, isPartsList) {
  const counts = isPartsList
    ? { linkedLines: existingPartCount, unlinkedLines: newPartCount }
    : {
        newParts: newPartCount,
        existingParts: existingPartCount,
        newBins: result.createdBinCount,
        newCategories: result.createdCategoryCount,
      };
  return Object.entries(counts).filter(([, count]) => count > 0);
}

export function SummaryStep({ plan, result, isPartsList, onRestart }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const undoImport = useUndoImport({ isPartsList });
  const summary = summarizePlan(plan);
  const { importedCount, skippedRows } = summary;

  const header = (
    <View style={styles.header}>
      <EmptyState
        illustration={
          <IconTile icon="checkmark" size={76} color="success" background="successContainer" />
        }
        title={t('import.summary.title', { importedCount, skippedCount: skippedRows.length })}
        message={plan.fileName}
        style={styles.outcome}
      />
      <RowCard>
        {listCounts(summary, result, isPartsList).map(([name, count]) => (
          <ListRow
            key={name}
            isDense
            title={t(`import.summary.${name}`)}
            trailing={<Text variant="header">{formatNumber(count)}</Text>}
          />
        ))}
      </RowCard>
      {skippedRows.length > 0 && <Section title={t('import.summary.skippedRows')} />}
    </View>
  );

  return (
    <>
      {undoImport.isSuccess ? (
        <ScrollContent>
          <EmptyState
            icon="arrow-undo-outline"
            title={t('import.summary.undoneTitle')}
            message={t(
              isPartsList ? 'import.summary.undoneLinesMessage' : 'import.summary.undoneMessage',
            )}
            action={{
              label: t('import.summary.restart'),
              variant: 'secondary',
              onPress: onRestart,
            }}
          />
        </ScrollContent>
      ) : (
        <List
          data={skippedRows}
          keyExtractor={(row) => String(row.rowNumber)}
          renderItem={({ item }) => <PlannedRow row={item} />}
          ListHeaderComponent={header}
        />
      )}
      <Footer>
        {undoImport.isError && (
          <Banner tone="error" message={getErrorMessage(t, undoImport.error)} />
        )}
        <ButtonRow>
          {!undoImport.isSuccess && (
            <Button
              variant="secondary"
              label={t('import.summary.undo')}
              isLoading={undoImport.isPending}
              onPress={() => undoImport.mutate(result)}
            />
          )}
          <Button
            label={t('common.done')}
            disabled={undoImport.isPending}
            onPress={() => navigation.goBack()}
          />
        </ButtonRow>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 18 },
  outcome: { paddingHorizontal: 0, paddingTop: 16, paddingBottom: 6 },
});
