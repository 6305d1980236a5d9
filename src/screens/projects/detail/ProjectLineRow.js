import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/layout/ListRow';
import { PartThumbnail } from '../../../components/parts/PartThumbnail';
import { Text } from '../../../components/Text';
import { getMatchedParts } from '../../../domain/matching';
import { getPartTitle } from '../../../domain/part';
import { describeLineStock } from './describeLineStock';

const THUMBNAIL_SIZE = 42;
/** In points at the normal font size. Below it, a button would leave the text no room. */
const MIN_WIDTH_FOR_SIDE_ACTION = 360;

/** `action` is a button for the line: beside it, or under it when the screen is narrow. */
export function ProjectLineRow({ line, action, onPress }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isActionBeside = width / fontScale >= MIN_WIDTH_FOR_SIDE_ACTION;
  const isShort = line.shortfall > 0;

  return (
    <View>
      <ListRow
        leading={<PartThumbnail part={line.part} size={THUMBNAIL_SIZE} />}
        title={getPartTitle(line)}
        trailing={!isShort && <Icon name="checkmark-circle" size={22} color="success" />}
        action={isActionBeside && action}
        onPress={onPress && (() => onPress(line))}
      >
        {line.partNumber !== '' && line.description !== '' && (
          <Text variant="secondary" numberOfLines={1}>
            {line.description}
          </Text>
        )}
        <Text variant="caption">{describeLineStock(t, line)}</Text>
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
      </ListRow>
      {!isActionBeside && action && <View style={styles.actionBelow}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  match: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  matchText: { flexShrink: 1 },
  actionBelow: {
    alignItems: 'flex-start',
    marginTop: -10,
    marginBottom: 6,
    marginLeft: THUMBNAIL_SIZE + 12,
  },
});
