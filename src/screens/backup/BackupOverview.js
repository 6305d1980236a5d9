import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { RowCard } from '../../components/layout/Card';
import { Footer } from '../../components/layout/Footer';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { useContentCounts } from '../../hooks/useBackup';
import { BackupSummary } from './BackupSummary';
import { ContentTable } from './ContentTable';
import { useLastBackupText } from './useLastBackupText';

export function BackupOverview({ notices, isPicking, onBackUp, onPickFile }) {
  const { t } = useTranslation();
  const countsQuery = useContentCounts();
  const lastBackupText = useLastBackupText();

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
        <Section title={t('backup.overview.restore')}>
          <RowCard>
            <ListRow
              hasChevron
              icon="folder-open-outline"
              title={t('backup.overview.pickFile')}
              subtitle={t('backup.overview.pickFileHint')}
              disabled={isPicking}
              onPress={onPickFile}
            />
          </RowCard>
        </Section>
      </ScrollContent>
      <Footer>
        <Button icon="share-outline" label={t('backup.overview.backUp')} onPress={onBackUp} />
      </Footer>
    </>
  );
}
