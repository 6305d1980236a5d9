import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CloudList } from '../../components/cloud/CloudList';
import { ConnectionBanner } from '../../components/cloud/ConnectionBanner';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TileFan } from '../../components/feedback/TileFan';
import { SearchField } from '../../components/fields/SearchField';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { GUTTER } from '../../constants/theme';
import { useLibraryProjects, useMatchedLines } from '../../hooks/useLibrary';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { ROUTES } from '../../navigation/routes';
import { CARD_MARGIN, LibraryCard } from './LibraryCard';
import { LibrarySkeleton } from './LibrarySkeleton';
import { NoMatchState } from './NoMatchState';

/** The width, at the normal font size, at which a card's badge still fits on one line. */
const MIN_COLUMN_WIDTH = 178;

const EMPTY_TILES = [
  { icon: 'led-on', color: 'red' },
  { icon: 'compass-outline', color: 'blue' },
  { icon: 'hammer-wrench', color: 'orange' },
];

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const { width } = useScaledWindowSize();
  const bottomInset = useTabBarInset();
  const [searchText, setSearchText] = useState('');
  const list = useLibraryProjects(searchText);
  const linesByCloudId = useMatchedLines(list.items);
  const columnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));

  const openProject = useCallback(
    ({ cloudId }) => navigation.navigate(ROUTES.libraryProject, { cloudId }),
    [navigation],
  );

  const emptyState =
    list.searchText === '' ? (
      <EmptyState
        illustration={<TileFan tiles={EMPTY_TILES} />}
        title={t('library.empty.title')}
        message={t('library.empty.message')}
        action={{
          label: t('library.empty.action'),
          onPress: () => navigation.navigate(ROUTES.projects),
        }}
      />
    ) : (
      <NoMatchState
        title={t('projects.noMatch.title')}
        isCached={list.isCached}
        onClear={() => setSearchText('')}
      />
    );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.library')} subtitle={t('library.subtitle')}>
        {!list.isOffline && (
          <IconButton
            icon="refresh"
            label={t('library.refresh')}
            isLoading={list.isFetching}
            onPress={list.refetch}
          />
        )}
      </TabHeader>
      <ConnectionBanner list={list} />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('library.search')}
        style={styles.search}
      />
      <CloudList
        key={columnCount}
        list={list}
        numColumns={columnCount}
        bottomInset={bottomInset}
        contentStyle={styles.grid}
        ItemSeparatorComponent={null}
        placeholder={columnCount > 1 ? <LibrarySkeleton columnCount={columnCount} /> : undefined}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <LibraryCard
            project={item}
            lines={linesByCloudId[item.cloudId]}
            listUpdatedAt={list.updatedAt}
            isRow={columnCount === 1}
            onPress={openProject}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: CARD_MARGIN },
  grid: { paddingHorizontal: GUTTER - CARD_MARGIN },
});
