import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMatchedParts } from '../../domain/inventory/matching';
import { getPartTitle } from '../../domain/inventory/part';
import { Icon } from '../Icon';
import { ButtonListRow } from '../layout/ButtonListRow';
import { ROW_TILE_SIZE } from '../layout/ListRow';
import { PartSubtitle } from '../parts/PartSubtitle';
import { PartThumbnail } from '../parts/PartThumbnail';
import { Text } from '../Text';
import { describeLineStock } from './describeLineStock';

/** `action` is a button for the line. */
export function ProjectLineRow({ line, action, onPress }) {
  const { t } = useTranslation();
  const isShort = line.shortfall > 0;

  return (
    <ButtonListRow
      leading={<PartThumbnail part={line.part} size={ROW_TILE_SIZE} />}
      title={getPartTitle(line)}
      trailing={!isShort && <Icon name="checkmark-circle" size={22} color="success" />}
      button={action}
      onPress={onPress && (() => onPress(line))}
    >
      <PartSubtitle part={line} numberOfLines={1} />
      <Text variant="caption" numberOfLines={3}>
        {describeLineStock(t, line)}
      </Text>
      {isShort && (
        <Text variant="label" color="error">
          {t('projects.short', { count: line.shortfall })}
        </Text>
      )}
      {line.match && getMatchedParts(line.match).length > 0 && (
        <View style={styles.match}>
          <Icon name="link" size={14} color="link" />
          <Text variant="caption" color="link" style={styles.matchText}>
            {t(`projects.link.hint.${line.match.kind}`)}
          </Text>
        </View>
      )}
    </ButtonListRow>
  );
}

const styles = StyleSheet.create({
  match: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  matchText: { flexShrink: 1 },
});
