import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Sheet } from '../../components/sheets/Sheet';
import { sumBy } from '../../domain/collections';
import { ShortfallBanner } from './ShortfallBanner';

/** `plan` is the result of `planBuild`. */
export function FinishBuildSheet({ plan, uncheckedCount, isLoading, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { picks, shortLines } = plan;
  const takenQuantity = sumBy(picks, (pick) => pick.quantity);
  const variant = getVariant(takenQuantity, shortLines);

  // Stacked, because the confirming label is too long for half of the width.
  const footer = (
    <>
      <Button
        label={t(`build.finish.${variant}.confirm`)}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        disabled={isLoading}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet
      title={t(`build.finish.${variant}.title`)}
      message={t('build.finish.message', { count: takenQuantity })}
      footer={footer}
      onClose={() => !isLoading && onClose()}
    >
      {shortLines.length > 0 && <ShortfallBanner shortLines={shortLines} maxLineCount={Infinity} />}
      {uncheckedCount > 0 && (
        <Banner message={t('build.finish.unchecked', { count: uncheckedCount })} />
      )}
    </Sheet>
  );
}

function getVariant(takenQuantity, shortLines) {
  if (takenQuantity === 0) return 'empty';
  return shortLines.length > 0 ? 'partial' : 'complete';
}
