import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { sumBy } from '../../domain/collections';
import { ShortfallBanner } from './ShortfallBanner';

/** `plan` is the result of `planBuild`. Other props go to the ConfirmSheet. */
export function FinishBuildSheet({ plan: { picks, shortLines }, untickedCount, ...props }) {
  const { t } = useTranslation();
  const takenQuantity = sumBy(picks, (pick) => pick.quantity);
  const variant = getVariant(takenQuantity, shortLines);

  return (
    <ConfirmSheet
      title={t(`build.finish.${variant}.title`)}
      message={t('build.finish.message', { count: takenQuantity })}
      confirmLabel={t(`build.finish.${variant}.confirm`)}
      {...props}
    >
      {shortLines.length > 0 && <ShortfallBanner shortLines={shortLines} maxLineCount={Infinity} />}
      {untickedCount > 0 && (
        <Banner message={t('build.finish.unticked', { count: untickedCount })} />
      )}
    </ConfirmSheet>
  );
}

function getVariant(takenQuantity, shortLines) {
  if (takenQuantity === 0) return 'empty';
  return shortLines.length > 0 ? 'partial' : 'complete';
}
