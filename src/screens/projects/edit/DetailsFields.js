import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/fields/TextField';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { PhotosField } from './PhotosField';

export function DetailsFields({ form, photoDrafts }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <FormTextField
        control={form.control}
        name="title"
        label={t('projects.edit.titleLabel')}
        placeholder={t('projects.edit.titlePlaceholder')}
        returnKeyType="done"
      />
      <FormTextField
        multiline
        control={form.control}
        name="description"
        label={t('projects.edit.descriptionLabel')}
        placeholder={t('projects.edit.descriptionPlaceholder')}
      />
      <PhotosField form={form} photoDrafts={photoDrafts} />
    </ScrollContent>
  );
}
