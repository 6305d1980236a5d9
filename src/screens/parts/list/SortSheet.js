import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { ChoiceSheet } from '../../../components/sheets/ChoiceSheet';
import { PART_SORT_FIELDS } from '../../../domain/inventory/part';
import { setPreferences, usePreferences } from '../../../stores/preferencesStore';

export function SortSheet({ onClose }) {
  const { t } = useTranslation();
  const sort = usePreferences((preferences) => preferences.partSort);
  const changeSort = (changes) => setPreferences({ partSort: { ...sort, ...changes } });

  return (
    <ChoiceSheet
      title={t('parts.sort.title')}
      options={PART_SORT_FIELDS.map((field) => ({
        value: field,
        label: t(`parts.fields.${field}`),
      }))}
      value={sort.field}
      onChange={(field) => changeSort({ field })}
      onClose={onClose}
    >
      <SegmentedControl
        options={[
          { value: false, label: t('parts.sort.ascending') },
          { value: true, label: t('parts.sort.descending') },
        ]}
        value={sort.isDescending}
        onChange={(isDescending) => changeSort({ isDescending })}
      />
    </ChoiceSheet>
  );
}
