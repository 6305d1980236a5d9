import { calculateReadiness } from '../../domain/projects/shortfall';

/** The label and tone for how many of a cloud project's matched lines the inventory covers. */
export function describeCoverage(t, lines) {
  const { lineCount, stockedLineCount } = calculateReadiness(lines);
  if (lineCount === 0) return { label: t('projects.detail.noParts'), tone: 'neutral' };
  if (stockedLineCount === lineCount) return { label: t('library.coverage.all'), tone: 'success' };
  return {
    label: t('library.coverage.some', { stockedLineCount, lineCount }),
    tone: stockedLineCount > 0 ? 'warning' : 'neutral',
  };
}
