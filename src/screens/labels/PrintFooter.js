import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Footer } from '../../components/layout/Footer';
import { countLabelsPerPage } from '../../domain/labels/labelLayout';
import { usePrintLabels } from '../../hooks/useLabels';

export function PrintFooter({ bins, paper, skippedCount }) {
  const { t } = useTranslation();
  const printLabels = usePrintLabels();
  const count = bins.length;
  const isLongJob = count > countLabelsPerPage(paper);
  return (
    <Footer>
      {printLabels.isPending && isLongJob && (
        <ProgressBar progress={printLabels.progress} label={t('labels.preparing')} />
      )}
      <Button
        icon="print-outline"
        label={count > 0 ? t('labels.print', { count }) : t('labels.chooseBins')}
        disabled={count === 0}
        isLoading={printLabels.isPending}
        onPress={() => printLabels.mutate({ bins, paper, skippedCount })}
      />
    </Footer>
  );
}
