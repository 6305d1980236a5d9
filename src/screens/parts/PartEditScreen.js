import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/feedback/QueryContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { createFormValues, createNewFormValues } from '../../domain/inventory/partForm';
import { usePartToEdit } from '../../hooks/useParts';
import { DeletedPartState } from './DeletedPartState';
import { PartForm } from './edit/PartForm';

export function PartEditScreen({ route }) {
  const { t } = useTranslation();
  const { partId, draft } = route.params ?? {};
  return (
    <Screen>
      <Header isModal title={t(partId ? 'parts.edit.editTitle' : 'parts.edit.newTitle')} />
      {partId ? (
        <ExistingPartForm partId={partId} />
      ) : (
        <PartForm initialValues={createNewFormValues(draft, t('stock.unsorted'))} />
      )}
    </Screen>
  );
}

function ExistingPartForm({ partId }) {
  return (
    <QueryContent query={usePartToEdit(partId)}>
      {(part) =>
        part ? <PartForm initialValues={createFormValues(part)} /> : <DeletedPartState />
      }
    </QueryContent>
  );
}
