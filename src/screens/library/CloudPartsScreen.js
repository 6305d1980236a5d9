import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CloudList } from '../../components/cloud/CloudList';
import { ConnectionBanner } from '../../components/cloud/ConnectionBanner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { GUTTER } from '../../constants/theme';
import { getPartTitle } from '../../domain/inventory/part';
import { useCloudPartList, useCopyCloudPart, useMatchedParts } from '../../hooks/useLibrary';
import { ROUTES } from '../../navigation/routes';
import { showSnackbar } from '../../stores/snackbarStore';
import { CloudPartRow } from './CloudPartRow';
import { NoMatchState } from './NoMatchState';
import { RecordMenu } from './RecordMenu';

export function CloudPartsScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [menuPart, setMenuPart] = useState(null);
  const list = useCloudPartList(searchText);
  const localPartsByCloudId = useMatchedParts(list.items);
  const copyPart = useCopyCloudPart();

  function openDraft({ draft, isPhotoMissing }) {
    navigation.navigate(ROUTES.partEdit, { draft });
    if (isPhotoMissing) showSnackbar(t('library.parts.photoMissing'));
  }

  function selectPart(part) {
    if (!copyPart.isPending) copyPart.mutate(part, { onSuccess: openDraft });
  }

  const emptyState =
    list.searchText === '' ? (
      <EmptyState
        icon="cloud-outline"
        title={t('library.parts.emptyTitle')}
        message={t('library.parts.emptyMessage')}
      />
    ) : (
      <NoMatchState title={t('library.noMatch.parts')} onClear={() => setSearchText('')} />
    );

  return (
    <Screen>
      <Header title={t('parts.sources.cloud.label')} subtitle={t('library.parts.subtitle')} />
      <ConnectionBanner list={list} />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('library.parts.search')}
        style={styles.search}
      />
      <CloudList
        list={list}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <CloudPartRow
            part={item}
            localPart={localPartsByCloudId[item.cloudId]}
            isCopying={copyPart.isPending && copyPart.variables.cloudId === item.cloudId}
            onPress={() => selectPart(item)}
            onOpenMenu={() => setMenuPart(item)}
          />
        )}
      />
      <RecordMenu
        targetType="part"
        record={menuPart}
        title={menuPart && getPartTitle(menuPart)}
        onClose={() => setMenuPart(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 6 },
});
