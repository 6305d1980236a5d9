import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { RowCard } from '../../components/layout/Card';
import { Footer } from '../../components/layout/Footer';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { LEGACY_ENCODING, MAX_FILE_MEGABYTES } from '../../domain/csv/decodeCsv';
import { MAX_ROW_COUNT } from '../../domain/csv/readCsv';
import { useReadImportFile } from '../../hooks/useImport';
import { usePickFile } from '../../hooks/usePickFile';
import { getErrorMessage } from '../../i18n/errorMessage';
import { StepHeading } from './StepHeading';

const FILE_SOURCES = [
  { name: 'orders', icon: 'cart-outline' },
  { name: 'designs', icon: 'hardware-chip-outline' },
  { name: 'lists', icon: 'grid-outline' },
];

export function PickStep({ isPartsList, onRead }) {
  const { t } = useTranslation();
  const readFile = useReadImportFile({ isPartsList, onSuccess: (draft) => onRead(draft) });
  const pickFile = usePickFile({ onSuccess: (file) => file && readFile.mutate(file) });
  const { error, variables: file } = readFile;
  const offersLegacyEncoding = error?.code === 'import.notUtf8';

  return (
    <>
      <ScrollContent>
        <StepHeading
          title={t('import.pick.title')}
          subtitle={t(isPartsList ? 'import.pick.partsListMessage' : 'import.pick.message')}
        />
        {error && (
          <Banner
            tone={offersLegacyEncoding ? 'warning' : 'error'}
            icon="alert-circle-outline"
            title={t('import.pick.failed', { fileName: file.name })}
            message={getErrorMessage(t, error)}
          />
        )}
        <Section title={t('import.pick.sources')}>
          <RowCard>
            {FILE_SOURCES.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`import.pick.${name}.title`)}
                subtitle={t(`import.pick.${name}.description`)}
              />
            ))}
          </RowCard>
        </Section>
        <Text variant="caption">
          {t('import.pick.limits', {
            maxRowCount: MAX_ROW_COUNT,
            maxMegabytes: MAX_FILE_MEGABYTES,
          })}
        </Text>
      </ScrollContent>
      <Footer>
        {offersLegacyEncoding && (
          <Button
            label={t('import.pick.readAsLegacy')}
            onPress={() => readFile.mutate({ ...file, encoding: LEGACY_ENCODING })}
          />
        )}
        <Button
          variant={offersLegacyEncoding ? 'secondary' : 'primary'}
          icon="folder-open-outline"
          label={t(error ? 'import.pick.chooseAnother' : 'import.pick.choose')}
          isLoading={pickFile.isPending || readFile.isPending}
          onPress={() => pickFile.mutate()}
        />
      </Footer>
    </>
  );
}
