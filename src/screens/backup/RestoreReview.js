import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Banner } from '../../components/feedback/Banner';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Footer } from '../../components/layout/Footer';
import { Header } from '../../components/layout/Header';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useContentCounts } from '../../hooks/useBackup';
import { useFormatters } from '../../hooks/useFormatters';
import { BackupSummary } from './BackupSummary';
import { hasContent } from './contentKinds';
import { ContentTable } from './ContentTable';

/** What a validated backup holds and what it replaces. Without `onBackUp`, no backup is offered. */
export function RestoreReview({ file, notices, onBackUp, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const countsQuery = useContentCounts();
  const replacesData = countsQuery.isSuccess && hasContent(countsQuery.data);
  const { createdAt, foreignShareCount, missingPhotoCount } = file;
  useBackHandler(onCancel);

  return (
    <>
      <Header title={t('backup.review.title')} onBack={onCancel} />
      <ScrollContent>
        <BackupSummary
          icon="document-attach-outline"
          title={t('backup.review.createdAt', {
            date: formatDate(createdAt),
            time: formatTime(createdAt),
          })}
          message={file.name}
        />
        {notices}
        {replacesData && (
          <Banner
            icon="warning-outline"
            title={t('backup.review.replaces')}
            message={t('backup.review.replacesMessage')}
            action={onBackUp && { label: t('backup.review.backUpFirst'), onPress: onBackUp }}
          />
        )}
        <QueryContent query={countsQuery}>
          {(counts) => <ContentTable phoneCounts={counts} backupCounts={file.counts} />}
        </QueryContent>
        {foreignShareCount > 0 && (
          <Banner
            tone="neutral"
            icon="cloud-outline"
            message={t('backup.review.foreignShares', { count: foreignShareCount })}
          />
        )}
        {missingPhotoCount > 0 && (
          <Banner
            tone="neutral"
            icon="image-outline"
            message={t('backup.review.missingPhotos', { count: missingPhotoCount })}
          />
        )}
      </ScrollContent>
      <Footer>
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
          <Button
            variant={replacesData ? 'danger' : 'primary'}
            label={t(replacesData ? 'backup.review.replace' : 'backup.overview.restore')}
            disabled={!countsQuery.isSuccess}
            onPress={onConfirm}
          />
        </ButtonRow>
      </Footer>
    </>
  );
}
