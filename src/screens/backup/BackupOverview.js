import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Footer } from '../../components/layout/Footer';
import { Header } from '../../components/layout/Header';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { useContentCounts } from '../../hooks/useBackup';
import { BackupSummary } from './BackupSummary';
import { hasContent } from './contentKinds';
import { ContentTable } from './ContentTable';
import { useLastBackupText } from './useLastBackupText';

export function BackupOverview({ notices, isPicking, onBackUp, onPickFile }) {
  const { t } = useTranslation();
  const countsQuery = useContentCounts();
  const lastBackupText = useLastBackupText();
  const isEmpty = countsQuery.isSuccess && !hasContent(countsQuery.data);

  return (
    <>
      <Header title={t('backup.title')} />
      <ScrollContent>
        <BackupSummary
          icon="archive-outline"
          title={lastBackupText}
          message={t('backup.overview.message')}
        />
        {notices}
        <Section title={t('backup.overview.contents')}>
          <QueryContent query={countsQuery}>
            {(counts) => <ContentTable phoneCounts={counts} />}
          </QueryContent>
          <Text variant="caption">{t('backup.overview.alsoIncluded')}</Text>
        </Section>
        <Section title={t('backup.overview.restoring')}>
          <Text color="onSurfaceVariant">{t('backup.overview.restoringHint')}</Text>
        </Section>
      </ScrollContent>
      <Footer>
        <ButtonRow>
          <Button
            variant={isEmpty ? 'primary' : 'secondary'}
            label={t('backup.overview.restore')}
            isLoading={isPicking}
            onPress={onPickFile}
          />
          <Button
            variant={isEmpty ? 'secondary' : 'primary'}
            label={t('backup.overview.backUp')}
            onPress={onBackUp}
          />
        </ButtonRow>
      </Footer>
    </>
  );
}
