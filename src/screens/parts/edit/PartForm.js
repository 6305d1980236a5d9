import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { StepperField } from '../../../components/fields/StepperField';
import { FormTextField } from '../../../components/fields/TextField';
import { Footer } from '../../../components/layout/Footer';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { PhotoField } from '../../../components/photos/PhotoField';
import { LeaveGuard } from '../../../components/sheets/LeaveGuard';
import { useServices } from '../../../context/ServicesContext';
import { partSchema } from '../../../domain/inventory/part';
import { useSavePart } from '../../../hooks/useParts';
import { usePhotoDrafts } from '../../../hooks/usePhotoDrafts';
import { ROUTES } from '../../../navigation/routes';
import { ListingField } from '../../retailer/ListingField';
import { CategoryField } from './CategoryField';
import { IdentityFields } from './IdentityFields';
import { MatchingPartSheet } from './MatchingPartSheet';
import { StockFields } from './StockFields';

export function PartForm({ initialValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const savePart = useSavePart();
  const photoDrafts = usePhotoDrafts([initialValues.photoPath]);
  const leaveGuardRef = useRef(null);
  const [matchingPart, setMatchingPart] = useState(null);
  const form = useForm({
    defaultValues: initialValues,
    mode: 'onTouched',
    resolver: zodResolver(partSchema, undefined, { raw: true }),
  });
  const { control } = form;

  function leaveForm(partId) {
    leaveGuardRef.current.release();
    if (initialValues.id) navigation.goBack();
    else navigation.replace(ROUTES.partDetail, { partId });
  }

  function handleSaved(result) {
    setMatchingPart(result.matchingPart ?? null);
    if (!result.partId) return;
    haptics.playSuccess();
    leaveForm(result.partId);
  }

  function submitForm({ allowsDuplicate }) {
    return form.handleSubmit((values) =>
      savePart.mutate(
        { values, initialValues: form.formState.defaultValues, allowsDuplicate },
        { onSuccess: handleSaved },
      ),
    )();
  }

  return (
    <>
      <ScrollContent>
        <Controller
          control={control}
          name="photoPath"
          render={({ field }) => (
            <PhotoField
              photoPath={field.value}
              photoDrafts={photoDrafts}
              onChange={field.onChange}
            />
          )}
        />
        <ListingField form={form} />
        <IdentityFields form={form} />
        <Controller
          control={control}
          name="category"
          render={({ field }) => <CategoryField category={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={control}
          name="datasheetUrl"
          label={t('parts.fields.datasheet')}
          placeholder={t('parts.edit.datasheetPlaceholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="stock"
          render={({ field }) => <StockFields rows={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="minimumQuantity"
          render={({ field }) => (
            <StepperField
              label={t('parts.edit.minimum')}
              hint={t('parts.edit.minimumHint')}
              value={field.value ?? 0}
              onChange={(quantity) => field.onChange(quantity || null)}
            />
          )}
        />
      </ScrollContent>
      <Footer>
        <Button
          label={t('common.save')}
          isLoading={
            savePart.isPending ||
            Boolean(savePart.data?.partId) ||
            Boolean(photoDrafts.pendingSource)
          }
          onPress={() => submitForm({ allowsDuplicate: false })}
        />
      </Footer>
      <LeaveGuard ref={leaveGuardRef} isActive={form.formState.isDirty} />
      {matchingPart && (
        <MatchingPartSheet
          part={matchingPart}
          isSaving={savePart.isPending}
          onOpen={() => {
            setMatchingPart(null);
            leaveForm(matchingPart.id);
          }}
          onSaveAnyway={() => submitForm({ allowsDuplicate: true })}
          onClose={() => setMatchingPart(null)}
        />
      )}
    </>
  );
}
