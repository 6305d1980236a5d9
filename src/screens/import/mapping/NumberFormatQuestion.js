import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionCard } from '../../../components/controls/OptionCard';
import { Section } from '../../../components/layout/Section';
import { parseQuantity } from '../../../domain/csv/parseQuantity';

const NUMBER_FORMATS = [
  { separator: '.', name: 'decimalPoint' },
  { separator: ',', name: 'decimalComma' },
];

/** Asks how to read `cell`, a quantity such as "1,000". The answer holds for the whole file. */
export function NumberFormatQuestion({ cell, decimalSeparator, onChange }) {
  const { t } = useTranslation();
  return (
    <Section title={t('import.mapping.numberFormat', { cell })}>
      <View role="radiogroup" style={styles.options}>
        {NUMBER_FORMATS.map(({ separator, name }) => {
          const { quantity, problem } = parseQuantity(cell, separator);
          return (
            <OptionCard
              key={name}
              label={
                problem
                  ? t('import.mapping.fraction')
                  : t('import.mapping.pieces', { count: quantity })
              }
              description={t(`import.mapping.${name}`)}
              isSelected={separator === decimalSeparator}
              onPress={() => onChange(separator)}
            />
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
