import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { binSchema } from '../../domain/inventory/bin';
import { useSaveBin } from '../../hooks/useBins';
import { useNameErrorHandler } from '../../hooks/useNameErrorHandler';

/** Edits `bin`, or creates a bin without one. */
export function BinFormSheet({ bin, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { name: bin?.name ?? '', note: bin?.note ?? '' },
    mode: 'onTouched',
    resolver: zodResolver(binSchema),
  });
  const saveBin = useSaveBin({ onError: useNameErrorHandler(form), onSuccess: onClose });
  const submitForm = form.handleSubmit((values) => saveBin.mutate({ ...values, id: bin?.id }));

  return (
    <FormSheet
      title={t(bin ? 'bins.edit.title' : 'bins.single.label')}
      confirmLabel={t('common.save')}
      isDirty={form.formState.isDirty}
      isLoading={saveBin.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('bins.edit.namePlaceholder')}
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('bins.edit.note')}
        placeholder={t('bins.edit.notePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
