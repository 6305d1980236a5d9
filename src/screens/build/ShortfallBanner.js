import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { getPartTitle } from '../../domain/inventory/part';

/** Keeps the pick list in view. The sheet that finishes the build names every short line. */
const MAX_NAMED_LINE_COUNT = 3;

export function ShortfallBanner({ shortLines, maxLineCount = MAX_NAMED_LINE_COUNT }) {
  const { t } = useTranslation();
  const texts = shortLines
    .slice(0, maxLineCount)
    .map((line) => t('shopping.item', { quantity: line.shortfall, name: getPartTitle(line) }));
  const unnamedCount = shortLines.length - texts.length;
  if (unnamedCount > 0) texts.push(t('build.missing.more', { count: unnamedCount }));

  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={t('build.missing.title', { count: shortLines.length })}
      message={texts.join('\n')}
    />
  );
}
