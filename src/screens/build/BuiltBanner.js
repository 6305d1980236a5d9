import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useLatestBuild, useUndoBuild } from '../../hooks/useBuild';
import { useFormatters } from '../../hooks/useFormatters';

/** Says that a project was built, and undoes its builds, the latest first. */
export function BuiltBanner({ projectId }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: build } = useLatestBuild(projectId);
  const undoBuild = useUndoBuild();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!build) return null;

  const date = formatDate(build.createdAt);
  const closeSheet = () => setIsConfirming(false);
  return (
    <>
      <Banner
        isActionBeside
        tone="success"
        icon="checkmark-circle-outline"
        title={t('build.history.title', { count: build.totalBuildCount, date })}
        action={{ label: t('build.undo.action'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('build.undo.title', { date })}
          message={t('build.undo.message', { count: build.takenQuantity })}
          confirmLabel={t('build.undo.action')}
          isLoading={undoBuild.isPending}
          onConfirm={() => undoBuild.mutate(build.operationId, { onSettled: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
