import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CloudPartThumbnail } from '../../components/cloud/CloudPartThumbnail';
import { IconButton } from '../../components/controls/IconButton';
import { Badge } from '../../components/feedback/Badge';
import { ListRow } from '../../components/layout/ListRow';
import { PartSubtitle } from '../../components/parts/PartSubtitle';
import { Text } from '../../components/Text';
import { getPartTitle } from '../../domain/inventory/part';
import { joinDetails } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';

/** `localPart` is the inventory's matching part, if any. */
export function CloudPartRow({ part, localPart, isCopying, onPress, onOpenMenu }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = getPartTitle(part);
  const origin = joinDetails([part.brand, part.category]);

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      shape="plain"
      label={t('common.moreFor', { name: title })}
      onPress={onOpenMenu}
      style={styles.menu}
    />
  );

  return (
    <ListRow
      leading={<CloudPartThumbnail part={part} />}
      title={title}
      aria-busy={isCopying}
      trailing={isCopying && <ActivityIndicator aria-hidden color={colors.link} />}
      action={part.isOwner ? <Badge label={t('library.yours')} /> : menuButton}
      onPress={onPress}
    >
      <PartSubtitle part={part} numberOfLines={2} />
      {origin !== '' && (
        <Text variant="caption" numberOfLines={1}>
          {origin}
        </Text>
      )}
      {localPart && (
        <Badge
          tone="success"
          icon="checkmark"
          label={t('library.parts.owned')}
          style={styles.badge}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  menu: { marginRight: -8 },
  badge: { alignSelf: 'flex-start', marginTop: 3 },
});
