import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { Card } from '../../../components/layout/Card';
import { Photo } from '../../../components/photos/Photo';
import { StepNumber } from '../../../components/projects/StepView';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { Text } from '../../../components/Text';
import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';

export const DRAG_HANDLE_WIDTH = 44;

/**
 * Touching the handle starts a drag. The menu moves the step without one, which is how
 * a screen reader reorders. `onMoveUp` and `onMoveDown` are null at the ends of the list.
 */
export function StepCard({
  step,
  number,
  isDragging,
  onDrag,
  onEdit,
  onMoveUp,
  onMoveDown,
  onRemove,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = t('projects.steps.name', { number });

  const menuItems = [
    onMoveUp && { icon: 'arrow-up', label: t('projects.steps.moveUp'), onPress: onMoveUp },
    onMoveDown && { icon: 'arrow-down', label: t('projects.steps.moveDown'), onPress: onMoveDown },
    { icon: 'create-outline', label: t('common.edit'), onPress: onEdit },
    { icon: 'trash-outline', label: t('common.delete'), isDestructive: true, onPress: onRemove },
  ];

  return (
    <Card
      testID={isDragging ? 'dragged-step' : undefined}
      style={[styles.card, isDragging && styles.dragging]}
    >
      <Touchable
        aria-label={t('common.selectLabel', { label: name, value: step.text || t('photos.photo') })}
        onPress={onEdit}
        style={styles.main}
      >
        <StepNumber number={number} />
        <View style={styles.content}>
          {step.text !== '' && <Text numberOfLines={3}>{step.text}</Text>}
          {step.photoPath && <Photo isThumbnail path={step.photoPath} style={styles.photo} />}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        shape="plain"
        label={t('projects.steps.menu', { number })}
        onPress={() => setIsMenuOpen(true)}
      />
      <Touchable
        aria-hidden
        focusable={false}
        testID="step-drag-handle"
        onPressIn={onDrag}
        style={styles.handle}
      >
        <Icon name="reorder-two" size={24} color="onSurfaceVariant" />
      </Touchable>
      {isMenuOpen && (
        <MenuSheet title={name} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: { flexDirection: 'row', alignItems: 'center', marginVertical: 5, padding: 0 },
  dragging: { borderColor: colors.primary, boxShadow: shadows.floating },
  main: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 6 },
  photo: { width: 64, height: 48, borderRadius: RADII.tile },
  handle: {
    width: DRAG_HANDLE_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
