import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/controls/IconButton';
import { List } from '../../../components/layout/List';
import { ListRow } from '../../../components/layout/ListRow';
import { PartSubtitle } from '../../../components/parts/PartSubtitle';
import { PartThumbnail } from '../../../components/parts/PartThumbnail';
import { PartPickerSheet } from '../../../components/sheets/PartPickerSheet';
import { Text } from '../../../components/Text';
import { MAX_PROJECT_LINE_COUNT } from '../../../constants/limits';
import { useServices } from '../../../context/ServicesContext';
import { getPartTitle } from '../../../domain/inventory/part';
import {
  createFreeTextLine,
  createPartLine,
  mergeProjectLines,
} from '../../../domain/projects/project';
import { useShowError } from '../../../hooks/useShowError';
import { AddItemButton } from './AddItemButton';
import { LineSheet } from './LineSheet';
import { LineSources } from './LineSources';
import { useListField } from './useListField';
import { useScrollToAddedItem } from './useScrollToAddedItem';

export function LineFields({ form, isBusy, onImport }) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const showError = useShowError();
  const { items: lines, updateItems, removeItem } = useListField(form, 'lines');
  const { scrollProps, scrollToAddedItem } = useScrollToAddedItem();
  const [isPicking, setIsPicking] = useState(false);
  const [openLine, setOpenLine] = useState(null);
  const isNewLine = openLine?.id === null;
  const samePartLine = openLine?.partId && lines.find((line) => line.partId === openLine.partId);

  function typeLine(description) {
    setIsPicking(false);
    setOpenLine(createFreeTextLine(description));
  }

  function applyLine(editedLine) {
    try {
      updateItems((items) =>
        isNewLine
          ? mergeProjectLines([...items, { ...editedLine, id: crypto.createUuid() }])
          : items.map((line) => (line.id === editedLine.id ? editedLine : line)),
      );
      if (isNewLine && !samePartLine) scrollToAddedItem();
      setOpenLine(null);
    } catch (error) {
      showError(error);
    }
  }

  function renderLine({ item: line, index }) {
    const title = getPartTitle(line);
    return (
      <ListRow
        leading={<PartThumbnail part={line.part} size={42} />}
        title={title}
        trailing={
          <Text variant="rowTitle">{t('projects.line.times', { count: line.requiredQty })}</Text>
        }
        onPress={() => setOpenLine(line)}
        action={
          <IconButton
            icon="close"
            shape="plain"
            label={t('projects.line.remove', { part: title })}
            onPress={() => removeItem(index, t('projects.line.removed', { part: title }))}
          />
        }
      >
        <PartSubtitle part={line} numberOfLines={1} />
        <Text variant="caption">
          {line.partId
            ? t('stock.onHand', { count: line.onHandQuantity })
            : t('projects.line.freeText')}
        </Text>
      </ListRow>
    );
  }

  function renderFreeTextRow(searchText) {
    const text = searchText.trim();
    return (
      <ListRow
        icon="create-outline"
        color="link"
        title={text ? t('projects.line.useText', { text }) : t('projects.line.type.label')}
        subtitle={t('projects.line.type.description')}
        onPress={() => typeLine(text)}
      />
    );
  }

  const sources = (
    <LineSources
      isBusy={isBusy}
      onPick={() => setIsPicking(true)}
      onType={() => typeLine('')}
      onImport={onImport}
    />
  );

  return (
    <>
      <List
        {...scrollProps}
        data={lines}
        renderItem={renderLine}
        ListEmptyComponent={sources}
        bottomInset={0}
      />
      {lines.length > 0 && (
        <AddItemButton
          label={t('projects.line.new')}
          limitMessage={
            lines.length >= MAX_PROJECT_LINE_COUNT &&
            t('validation.errors.tooManyLines', { limit: MAX_PROJECT_LINE_COUNT })
          }
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <PartPickerSheet
          renderHeader={renderFreeTextRow}
          onSelect={(part) => setOpenLine(createPartLine(part))}
          onClose={() => setIsPicking(false)}
        />
      )}
      {openLine && (
        <LineSheet
          line={openLine}
          isNew={isNewLine}
          existingQty={isNewLine && samePartLine ? samePartLine.requiredQty : 0}
          onSubmit={applyLine}
          onClose={() => setOpenLine(null)}
        />
      )}
    </>
  );
}
