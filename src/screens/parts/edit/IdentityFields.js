import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/controls/Chip';
import { FieldRow } from '../../../components/fields/FieldRow';
import { FormTextField } from '../../../components/fields/TextField';
import { useBrandSuggestions } from '../../../hooks/useParts';

/** Part number, brand with its suggestions, and description. */
export function IdentityFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const brandSuggestions = useBrandSuggestions(useWatch({ control, name: 'brand' }));

  // A part number also satisfies the rule whose error shows at the description.
  function revalidateDescription() {
    if (form.getFieldState('description').invalid) form.trigger('description');
  }

  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="partNumber"
          label={t('parts.fields.partNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          onBlur={revalidateDescription}
          onSubmitEditing={() => form.setFocus('brand')}
        />
        <FormTextField
          control={control}
          name="brand"
          label={t('parts.fields.brand')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('description')}
        />
      </FieldRow>
      {brandSuggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionRow}
        >
          {brandSuggestions.map((brand) => (
            <Chip
              key={brand}
              label={brand}
              onPress={() => form.setValue('brand', brand, { shouldDirty: true })}
            />
          ))}
        </ScrollView>
      )}
      <FormTextField
        control={control}
        name="description"
        label={t('parts.fields.description')}
        placeholder={t('parts.edit.descriptionPlaceholder')}
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexGrow: 0, marginVertical: -8 },
  suggestionRow: { gap: 8 },
});
