import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { StepperField } from '../../components/fields/StepperField';
import { Text } from '../../components/Text';
import { countLabelsPerPage, PAPERS } from '../../domain/labels/labelLayout';
import { setPreferences } from '../../stores/preferencesStore';
import { LabelPreview } from './LabelPreview';

export function SheetOptions({ previewBin, paperName, skippedCount, onSkippedCountChange }) {
  const { t } = useTranslation();
  const paper = PAPERS[paperName];

  function changePaper(labelPaper) {
    setPreferences({ labelPaper });
    onSkippedCountChange(0);
  }

  return (
    <View style={styles.options}>
      <LabelPreview bin={previewBin} paper={paper} />
      <View style={styles.paper}>
        <SegmentedControl
          options={Object.keys(PAPERS).map((name) => ({
            value: name,
            label: t(`labels.paper.${name}.name`),
          }))}
          value={paperName}
          onChange={changePaper}
        />
        <Text variant="caption" style={styles.paperHint}>
          {t(`labels.paper.${paperName}.hint`)}
        </Text>
      </View>
      <StepperField
        label={t('labels.skip.label')}
        hint={t('labels.skip.hint')}
        value={skippedCount}
        max={countLabelsPerPage(paper) - 1}
        onChange={onSkippedCountChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 14, paddingTop: 6, paddingBottom: 18 },
  paper: { gap: 8 },
  paperHint: { textAlign: 'center' },
});
