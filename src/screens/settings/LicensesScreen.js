import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import licenseGroups from '../../../assets/licenses.json';
import { Header } from '../../components/layout/Header';
import { List } from '../../components/layout/List';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/sheets/Sheet';

const PACKAGES = licenseGroups
  .flatMap(({ packageNames, license, text }) => packageNames.map((id) => ({ id, license, text })))
  .sort((left, right) => (left.id < right.id ? -1 : 1));

export function LicensesScreen() {
  const { t } = useTranslation();
  const [openPackage, setOpenPackage] = useState(null);
  return (
    <Screen>
      <Header title={t('settings.about.licenses')} />
      <List
        data={PACKAGES}
        renderItem={({ item }) => (
          <ListRow
            hasChevron
            title={item.id}
            subtitle={item.license}
            onPress={() => setOpenPackage(item)}
          />
        )}
      />
      {openPackage && (
        <Sheet
          title={openPackage.id}
          message={
            openPackage.text || t('settings.about.licensedUnder', { license: openPackage.license })
          }
          onClose={() => setOpenPackage(null)}
        />
      )}
    </Screen>
  );
}
