import { useTranslation } from 'react-i18next';

import { ConnectionState } from '../../components/cloud/ConnectionState';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonRows } from '../../components/feedback/SkeletonRows';
import { Footer } from '../../components/layout/Footer';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useLibraryProject, useLocalProjectOf, useMatchedLines } from '../../hooks/useLibrary';
import { LibraryProjectContent } from './project/LibraryProjectContent';
import { OpenLocalProjectButton } from './project/OpenLocalProjectButton';

export function LibraryProjectScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { cloudId } = route.params;
  const query = useLibraryProject(cloudId);
  const { data: localProject } = useLocalProjectOf(cloudId);
  const lines = useMatchedLines(query.data && [query.data])[cloudId];

  if (query.data && lines) {
    return (
      <Screen isFullBleed>
        <LibraryProjectContent project={query.data} lines={lines} localProject={localProject} />
      </Screen>
    );
  }

  const isUnshared = query.data === null;
  if (query.data || (!isUnshared && !query.isOffline && !query.error)) {
    return (
      <Screen>
        <Header />
        <SkeletonRows />
      </Screen>
    );
  }

  return (
    <Screen>
      <Header />
      <ScrollContent>
        {isUnshared ? (
          <EmptyState
            icon="compass-outline"
            title={t('library.project.goneTitle')}
            message={t('library.project.goneMessage')}
            action={{
              label: t('library.project.back'),
              variant: 'secondary',
              onPress: () => navigation.goBack(),
            }}
          />
        ) : (
          <ConnectionState query={query} />
        )}
      </ScrollContent>
      {localProject && (
        <Footer>
          <OpenLocalProjectButton localProject={localProject} />
        </Footer>
      )}
    </Screen>
  );
}
