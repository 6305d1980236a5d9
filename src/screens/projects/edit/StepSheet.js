import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/fields/TextField';
import { PhotoField } from '../../../components/photos/PhotoField';
import { stepSchema } from '../../../domain/projects/project';
import { ItemFormSheet } from './ItemFormSheet';

export function StepSheet({ step, number, photoDrafts, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: step,
    mode: 'onChange',
    resolver: zodResolver(stepSchema),
  });
  return (
    <ItemFormSheet
      form={form}
      title={t('projects.steps.name', { number })}
      confirmLabel={t('common.done')}
      isBusy={photoDrafts.pendingSource !== null}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('projects.steps.textLabel')}
        placeholder={t('projects.steps.textPlaceholder')}
        autoFocus={step.id === null}
      />
      <Controller
        control={form.control}
        name="photoPath"
        render={({ field }) => (
          <PhotoField photoPath={field.value} photoDrafts={photoDrafts} onChange={field.onChange} />
        )}
      />
    </ItemFormSheet>
  );
}
