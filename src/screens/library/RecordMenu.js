import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useIsOnline } from '../../hooks/useIsOnline';
import { hideAuthor, unhideAuthor } from '../../stores/hiddenAuthors';
import { showSnackbar } from '../../stores/snackbarStore';
import { ReportSheet } from './ReportSheet';

/**
 * Report and Hide author for a cloud project or part, after any `leadingItems`. The menu shows
 * while `record` is set. The component stays mounted, because the report sheet outlasts the menu.
 */
export function RecordMenu({ targetType, record, title, leadingItems = [], onHidden, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [reportedCloudId, setReportedCloudId] = useState(null);

  function hideRecordAuthor() {
    const { ownerId } = record;
    hideAuthor({ ownerId, recordTitle: title });
    showSnackbar(t('library.hide.done'), {
      label: t('common.undo'),
      onPress: () => unhideAuthor(ownerId),
    });
    onHidden?.();
  }

  const moderationItems = [
    {
      icon: 'flag-outline',
      label: t(`library.report.${targetType}`),
      description: t(isOnline ? 'library.report.description' : 'library.needsConnection'),
      disabled: !isOnline,
      onPress: () => setReportedCloudId(record.cloudId),
    },
    {
      icon: 'eye-off-outline',
      label: t('library.hide.action'),
      description: t('library.hide.description'),
      onPress: hideRecordAuthor,
    },
  ];

  return (
    <>
      {record && (
        <MenuSheet
          title={title}
          items={record.isOwner ? leadingItems : [...leadingItems, ...moderationItems]}
          onClose={onClose}
        />
      )}
      {reportedCloudId && (
        <ReportSheet
          targetType={targetType}
          cloudId={reportedCloudId}
          onClose={() => setReportedCloudId(null)}
        />
      )}
    </>
  );
}
