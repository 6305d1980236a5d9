import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { RowCard } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { CONTENT_KINDS } from './contentKinds';

/** The most at which the three columns fit. */
const MAX_FONT_SCALE = 1.3;

/** How many of each kind of record the phone holds, beside `backupCounts` when given. */
export function ContentTable({ phoneCounts, backupCounts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function renderRow({ name, count, icon }) {
    const kind = t(`backup.contents.${name}`);
    const phone = formatNumber(phoneCounts[count]);
    const backup = backupCounts && formatNumber(backupCounts[count]);
    const label = backup
      ? t('backup.contents.comparisonLabel', { kind, phone, backup })
      : t('backup.contents.label', { kind, phone });
    return (
      <View key={name} accessible role="group" aria-label={label} style={styles.row}>
        <Icon name={icon} size={18} color="onSurfaceVariant" />
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.kind}>
          {kind}
        </Text>
        {backup && (
          <Text color="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cell}>
            {phone}
          </Text>
        )}
        <Text variant="rowTitle" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cell}>
          {backup ?? phone}
        </Text>
      </View>
    );
  }

  return (
    <RowCard>
      {backupCounts && (
        <View aria-hidden style={[styles.row, styles.headingRow]}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cell}>
            {t('backup.contents.onPhone')}
          </Text>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cell}>
            {t('backup.contents.inBackup')}
          </Text>
        </View>
      )}
      {CONTENT_KINDS.map(renderRow)}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 42, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 6 },
  headingRow: { justifyContent: 'flex-end' },
  kind: { flex: 1, marginLeft: 2 },
  cell: { width: '26%', textAlign: 'right' },
});
