import { Image } from 'expo-image';

import { useServices } from '../../context/ServicesContext';
import { getThumbnailPath } from '../../domain/photoPath';
import { useTheme } from '../../hooks/useTheme';

/** A stored photo by `path`, or a remote one by `uri`. Without a `label` it is decorative. */
export function Photo({ path, uri, isThumbnail = false, label, style, ...props }) {
  const { fileStore } = useServices();
  const { colors } = useTheme();
  const source = uri ?? fileStore.getUri(isThumbnail ? getThumbnailPath(path) : path);
  return (
    <Image
      source={source}
      recyclingKey={source}
      cachePolicy={uri ? 'memory-disk' : 'memory'}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    />
  );
}
