import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BinPickerSheet } from '../sheets/BinPickerSheet';
import { SelectField } from './SelectField';

/** A SelectField for a BinChoice, with its picker. `pickerProps` go to BinPickerSheet. */
export function BinField({ bin, onChange, label, pickerProps, ...props }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label ?? t('parts.fields.bin')}
        value={bin?.name}
        placeholder={t('common.picker.bin')}
        onPress={() => setIsPickerOpen(true)}
        {...props}
      />
      {isPickerOpen && (
        <BinPickerSheet
          selectedId={bin?.id}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
