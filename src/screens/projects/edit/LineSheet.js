import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { FieldRow } from '../../../components/fields/FieldRow';
import { StepperField } from '../../../components/fields/StepperField';
import { FormTextField } from '../../../components/fields/TextField';
import { getPartSubtitle, getPartTitle } from '../../../domain/inventory/part';
import { projectLineSchema } from '../../../domain/projects/project';
import { ItemFormSheet } from './ItemFormSheet';

/**
 * The quantity of a line, and the texts of a free-text one. `existingQty` is what the project
 * already needs of a part that is being added again.
 */
export function LineSheet({ line, isNew, existingQty, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: line, resolver: zodResolver(projectLineSchema) });
  const { control, setFocus } = form;
  const isLinked = line.partId !== null;
  const codeProps = { autoCorrect: false, returnKeyType: 'next' };

  return (
    <ItemFormSheet
      form={form}
      title={isLinked ? getPartTitle(line) : t('projects.line.freeTextTitle')}
      message={isLinked && getPartSubtitle(line)}
      confirmLabel={t(isNew ? 'projects.line.add' : 'common.done')}
      onSubmit={(values) => onSubmit({ ...line, ...values })}
      onClose={onClose}
    >
      {!isLinked && (
        <>
          <FormTextField
            control={control}
            name="description"
            label={t('parts.fields.description')}
            placeholder={t('projects.line.descriptionPlaceholder')}
            autoFocus={isNew && line.description === ''}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('partNumber')}
          />
          <FieldRow>
            <FormTextField
              {...codeProps}
              control={control}
              name="partNumber"
              label={t('parts.fields.partNumber')}
              placeholder={t('projects.line.optional')}
              autoCapitalize="characters"
              onSubmitEditing={() => setFocus('brand')}
            />
            <FormTextField
              {...codeProps}
              control={control}
              name="brand"
              label={t('parts.fields.brand')}
              placeholder={t('projects.line.optional')}
              autoCapitalize="words"
              returnKeyType="done"
            />
          </FieldRow>
        </>
      )}
      <Controller
        control={control}
        name="requiredQty"
        render={({ field }) => (
          <StepperField
            label={t('projects.line.quantity')}
            hint={isLinked && t('stock.onHand', { count: line.onHandQuantity })}
            min={1}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {existingQty > 0 && (
        <Banner message={t('projects.line.alreadyNeeded', { count: existingQty })} />
      )}
    </ItemFormSheet>
  );
}
