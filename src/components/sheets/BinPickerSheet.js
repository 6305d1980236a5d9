import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBinList, useSaveBin } from '../../hooks/useBins';
import { IconTile } from '../layout/IconTile';
import { NamedRecordPickerSheet } from './NamedRecordPickerSheet';

/** Calls `onSelect({ id, name })` with a bin that exists. Takes `selectedId` and `excludedIds`. */
export function BinPickerSheet({ title, ...props }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <NamedRecordPickerSheet
      texts={{
        title: title ?? t('common.picker.bin'),
        placeholder: t('common.picker.searchBins'),
        empty: t('common.picker.noBins'),
        create: t('common.picker.newBin', { name: searchText.trim() }),
      }}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={useBinList(searchText)}
      createMutation={useSaveBin()}
      renderLeading={() => <IconTile icon="file-tray-outline" />}
      {...props}
    />
  );
}
