import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { OptionCard } from '../../../components/controls/OptionCard';
import { Banner } from '../../../components/feedback/Banner';
import { RowCard } from '../../../components/layout/Card';
import { Footer } from '../../../components/layout/Footer';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Section } from '../../../components/layout/Section';
import { summarizePlan } from '../../../domain/csv/importPlanner';
import { getPartName } from '../../../domain/inventory/part';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useFormatters } from '../../../hooks/useFormatters';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { PlannedRow } from '../PlannedRow';
import { StepHeading } from '../StepHeading';
import { PlanTotals } from './PlanTotals';

const PREVIEW_ROW_COUNT = 20;
const NAMED_MATCH_COUNT = 5;

function formatMatchNames(rows) {
  const names = [...new Set(rows.map((row) => getPartName(row.possibleMatch)))];
  const shownNames = names.slice(0, NAMED_MATCH_COUNT).join(', ');
  return names.length > NAMED_MATCH_COUNT ? `${shownNames}, …` : shownNames;
}

export function PreviewStep({
  plan,
  settings,
  defaultBin,
  addsToLines,
  error,
  isPlanning,
  onSettingsChange,
  onImport,
  onBack,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isPartsList, acceptsPossibleMatches } = settings;
  const { rows, fileName, previousImport } = plan;

  const { importedCount, possibleMatchRows } = summarizePlan(plan);
  useBackHandler(() => !isPlanning && onBack());

  return (
    <>
      <ScrollContent>
        <StepHeading
          title={t('import.preview.title')}
          subtitle={t('import.mapping.subtitle', { fileName, count: rows.length })}
        />
        {previousImport && (
          <Banner
            icon="time-outline"
            title={t('import.preview.importedBefore', {
              date: formatDate(previousImport.createdAt),
            })}
            message={t('import.preview.importedBeforeMessage')}
          />
        )}
        {addsToLines && <Banner message={t('import.preview.addsToLines')} />}
        {importedCount === 0 && (
          <Banner tone="error" message={t('import.preview.nothingToImport')} />
        )}
        <PlanTotals rows={rows} isPartsList={isPartsList} />
        {possibleMatchRows.length > 0 && (
          <OptionCard
            role="checkbox"
            label={t('import.preview.acceptMatches', { count: possibleMatchRows.length })}
            description={t('import.preview.possibleMatches', {
              parts: formatMatchNames(possibleMatchRows),
            })}
            isSelected={acceptsPossibleMatches}
            onPress={() =>
              !isPlanning &&
              onSettingsChange({ ...settings, acceptsPossibleMatches: !acceptsPossibleMatches })
            }
          />
        )}
        <Section
          title={
            rows.length > PREVIEW_ROW_COUNT
              ? t('import.preview.firstRows', { count: PREVIEW_ROW_COUNT })
              : t('import.preview.allRows')
          }
        >
          <RowCard>
            {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
              <PlannedRow
                key={row.rowNumber}
                row={row}
                defaultBin={defaultBin}
                isPartsList={isPartsList}
              />
            ))}
          </RowCard>
        </Section>
      </ScrollContent>
      <Footer>
        {error && (
          <Banner
            tone="error"
            title={t('import.preview.failed')}
            message={getErrorMessage(t, error)}
          />
        )}
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('common.back')}
            disabled={isPlanning}
            onPress={onBack}
            style={styles.backAction}
          />
          <Button
            label={
              previousImport
                ? t('import.preview.importAgain')
                : t('import.preview.import', { count: importedCount })
            }
            disabled={importedCount === 0}
            isLoading={isPlanning}
            onPress={onImport}
            style={styles.mainAction}
          />
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  backAction: { minWidth: '28%' },
  mainAction: { flex: 1 },
});
