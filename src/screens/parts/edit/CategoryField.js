import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/fields/SelectField';
import { CategoryPickerSheet } from '../../../components/sheets/CategoryPickerSheet';

export function CategoryField({ category, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('parts.fields.category')}
        value={category?.name}
        placeholder={t('common.picker.uncategorised')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CategoryPickerSheet
          selectedId={category?.id ?? null}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
