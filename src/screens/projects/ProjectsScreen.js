import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_INSET, AddButton } from '../../components/controls/AddButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SearchField } from '../../components/fields/SearchField';
import { TabHeader } from '../../components/layout/Header';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { GUTTER } from '../../constants/theme';
import { useProjectCounts, useProjectList } from '../../hooks/useProjects';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { ROUTES } from '../../navigation/routes';
import { ShoppingBanner } from '../shopping/ShoppingBanner';
import { ProjectCard } from './list/ProjectCard';
import { ProjectsEmptyState } from './list/ProjectsEmptyState';

export function ProjectsScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const listRef = useScrollReset(searchText);
  const query = useProjectList(searchText);
  const { data: counts } = useProjectCounts({ enabled: query.isSuccess });
  const tabBarInset = useTabBarInset();
  const hasNoProjects = searchText === '' && !query.isPlaceholderData && query.data?.length === 0;
  const createProject = () => navigation.navigate(ROUTES.projectEdit);

  if (hasNoProjects) {
    return (
      <Screen>
        <TabHeader title={t('projects.title')} />
        <ShoppingBanner style={styles.banner} />
        <ProjectsEmptyState onCreate={createProject} />
      </Screen>
    );
  }

  const noMatchState = (
    <EmptyState
      icon="search-outline"
      title={t('projects.noMatch.title')}
      message={t('projects.noMatch.message')}
      action={{
        label: t('projects.noMatch.action'),
        variant: 'secondary',
        onPress: () => setSearchText(''),
      }}
    />
  );

  return (
    <Screen>
      <TabHeader
        title={t('projects.title')}
        subtitle={
          counts && t('projects.summary', { ready: counts.readyCount, count: counts.projectCount })
        }
      />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('projects.search')}
        style={styles.search}
      />
      <ShoppingBanner style={styles.banner} />
      <View style={styles.list}>
        <QueryContent query={query}>
          {(projects) => (
            <List
              ref={listRef}
              data={projects}
              pagedQuery={query}
              bottomInset={tabBarInset + ADD_BUTTON_INSET}
              contentStyle={styles.listContent}
              ItemSeparatorComponent={null}
              renderItem={({ item }) => <ProjectCard project={item} />}
              ListEmptyComponent={noMatchState}
            />
          )}
        </QueryContent>
      </View>
      <AddButton label={t('projects.new')} onPress={createProject} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 6 },
  banner: { marginHorizontal: GUTTER, marginTop: 4, marginBottom: 6 },
  list: { flex: 1 },
  listContent: { paddingTop: 6 },
});
