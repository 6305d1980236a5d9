import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import {
  CATEGORY_COLORS,
  CATEGORY_ICONS,
  suggestCategoryAppearance,
} from '../../domain/inventory/categoryAppearance';
import { nameSchema } from '../../domain/validation';
import { useSaveCategory } from '../../hooks/useCategories';
import { useNameErrorHandler } from '../../hooks/useNameErrorHandler';
import { TilePicker } from './TilePicker';

const formSchema = z.object({ name: nameSchema });

/** Edits `category`, or creates one. A new category's look follows its name until it is chosen. */
export function CategoryFormSheet({ category, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      name: category?.name ?? '',
      icon: category?.icon ?? null,
      color: category?.color ?? null,
    },
    resolver: zodResolver(formSchema),
  });
  const values = useWatch({ control: form.control });
  const suggestion = suggestCategoryAppearance(values.name);
  const icon = values.icon ?? suggestion.icon;
  const color = values.color ?? suggestion.color;
  const saveCategory = useSaveCategory({ onError: useNameErrorHandler(form), onSuccess: onClose });
  const submitForm = form.handleSubmit(({ name }) =>
    saveCategory.mutate({ id: category?.id, name, icon, color }),
  );

  return (
    <FormSheet
      title={t(category ? 'categories.edit.title' : 'categories.add')}
      confirmLabel={t('common.save')}
      isDirty={form.formState.isDirty}
      isLoading={saveCategory.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormTextField
        autoFocus={!category}
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('categories.edit.namePlaceholder')}
        returnKeyType="done"
      />
      <TilePicker
        label={t('categories.edit.color')}
        tiles={CATEGORY_COLORS.map((value) => ({
          value,
          icon,
          color: value,
          label: t(`categories.colors.${value}`),
        }))}
        value={color}
        onChange={(value) => form.setValue('color', value, { shouldDirty: true })}
      />
      <TilePicker
        label={t('categories.edit.icon')}
        tiles={CATEGORY_ICONS.map((value) => ({
          value,
          icon: value,
          color,
          label: t(`categories.icons.${value}`),
        }))}
        value={icon}
        onChange={(value) => form.setValue('icon', value, { shouldDirty: true })}
      />
    </FormSheet>
  );
}
