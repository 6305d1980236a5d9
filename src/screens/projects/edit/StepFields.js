import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist/src';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { MAX_STEP_COUNT } from '../../../constants/limits';
import { GUTTER } from '../../../constants/theme';
import { useServices } from '../../../context/ServicesContext';
import { AddItemButton } from './AddItemButton';
import { DRAG_HANDLE_WIDTH, StepCard } from './StepCard';
import { StepSheet } from './StepSheet';
import { useListField } from './useListField';
import { useScrollToAddedItem } from './useScrollToAddedItem';

const NEW_STEP = { id: null, text: '', photoPath: null };
const CARD_BORDER_WIDTH = 1;

// The drag gesture starts sooner than a scroll would, so it is confined to the column of handles.
const DRAG_ACTIVATION_DISTANCE = 5;
const DRAG_AREA = { right: 0, width: GUTTER + CARD_BORDER_WIDTH + DRAG_HANDLE_WIDTH };

export function StepFields({ form, photoDrafts }) {
  const { t } = useTranslation();
  const { crypto, haptics } = useServices();
  const { items: steps, updateItems, changePosition, removeItem } = useListField(form, 'steps');
  const { scrollProps, scrollToAddedItem } = useScrollToAddedItem();
  const [openIndex, setOpenIndex] = useState(null);
  const [isStepHeld, setIsStepHeld] = useState(false);
  const addStep = () => setOpenIndex(steps.length);

  function moveStep(fromIndex, toIndex) {
    changePosition(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('projects.steps.moved', { number: toIndex + 1, total: steps.length }),
    );
  }

  function beginDrag() {
    haptics.playImpact();
    setIsStepHeld(true);
  }

  function endDrag({ from, to }) {
    setIsStepHeld(false);
    if (from !== to) moveStep(from, to);
  }

  function removeStep(index) {
    removeItem(index, t('projects.steps.removed', { number: index + 1 }));
  }

  function applyStep(editedStep) {
    setOpenIndex(null);
    const isBlank = editedStep.text === '' && editedStep.photoPath === null;
    if (editedStep.id && isBlank) {
      removeStep(openIndex);
    } else if (editedStep.id) {
      updateItems((items) => items.map((step) => (step.id === editedStep.id ? editedStep : step)));
    } else if (!isBlank) {
      updateItems((items) => [...items, { ...editedStep, id: crypto.createUuid() }]);
      scrollToAddedItem();
    }
  }

  function renderStep({ item: step, drag, isActive }) {
    // The list's own index is stale for one render after a reorder.
    const index = steps.findIndex(({ id }) => id === step.id);
    return (
      <StepCard
        step={step}
        number={index + 1}
        isDragging={isActive}
        onDrag={drag}
        onEdit={() => setOpenIndex(index)}
        onMoveUp={index > 0 ? () => moveStep(index, index - 1) : null}
        onMoveDown={index < steps.length - 1 ? () => moveStep(index, index + 1) : null}
        onRemove={() => removeStep(index)}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="list-outline"
      title={t('projects.steps.empty.title')}
      message={t('projects.steps.empty.message')}
      action={{
        variant: 'secondary',
        icon: 'add',
        label: t('projects.steps.new'),
        onPress: addStep,
      }}
    />
  );

  return (
    <>
      <DraggableFlatList
        {...scrollProps}
        data={steps}
        keyExtractor={(step) => step.id}
        renderItem={renderStep}
        ListEmptyComponent={emptyState}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        dragHitSlop={DRAG_AREA}
        // The list's own scroll gesture would otherwise cancel a drag that starts fast.
        enabled={!isStepHeld}
        onDragBegin={beginDrag}
        onPlaceholderIndexChange={() => haptics.playSelection()}
        onDragEnd={endDrag}
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {steps.length > 0 && (
        <AddItemButton
          label={t('projects.steps.new')}
          limitMessage={
            steps.length >= MAX_STEP_COUNT &&
            t('validation.errors.tooManySteps', { limit: MAX_STEP_COUNT })
          }
          onPress={addStep}
        />
      )}
      {openIndex !== null && (
        <StepSheet
          step={steps[openIndex] ?? NEW_STEP}
          number={openIndex + 1}
          photoDrafts={photoDrafts}
          onSubmit={applyStep}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: GUTTER },
});
