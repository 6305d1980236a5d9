import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useStore } from 'zustand';

import { PartRow } from '../../../components/parts/PartRow';
import { useServices } from '../../../context/ServicesContext';
import { ROUTES } from '../../../navigation/routes';

/** Subscribes to its own selection state, so that a tap renders one row and not the list. */
export const SelectablePartRow = memo(function SelectablePartRow({ part, store }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isSelected = useStore(store, (state) => state.selectedIds?.has(part.id));

  function toggleSelection() {
    haptics.playSelection();
    store.getState().toggleSelection(part.id);
  }

  function openPart() {
    navigation.navigate(ROUTES.partDetail, { partId: part.id });
  }

  return (
    <PartRow
      part={part}
      isSelected={isSelected}
      onPress={isSelected === undefined ? openPart : toggleSelection}
      onLongPress={toggleSelection}
    />
  );
});
