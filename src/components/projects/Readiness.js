import { useTranslation } from 'react-i18next';

import { Badge } from '../feedback/Badge';
import { ProgressBar } from '../feedback/ProgressBar';

/** "Ready" or "Short n". */
export function ReadinessBadge({ shortfall }) {
  const { t } = useTranslation();
  if (shortfall === 0) return <Badge tone="success" label={t('projects.ready')} />;
  return <Badge tone="error" label={t('projects.short', { count: shortfall })} />;
}

/** The share of a project's lines that are fully in stock. */
export function ReadinessBar({ readiness: { lineCount, stockedLineCount }, style }) {
  if (lineCount === 0) return null;
  return (
    <ProgressBar
      progress={stockedLineCount / lineCount}
      color={stockedLineCount === lineCount ? 'success' : 'primary'}
      style={style}
    />
  );
}
