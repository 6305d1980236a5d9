import { useState } from 'react';

import { suggestCategoryAppearance } from '../../domain/inventory/categoryAppearance';
import { usePhotoUrlResolver } from '../../hooks/useLibrary';
import { CategoryTile } from '../parts/CategoryTile';
import { Photo } from '../photos/Photo';

/**
 * A project summary's thumbnail, or an icon when it has none or it cannot be loaded. A failed
 * thumbnail is requested again when `listUpdatedAt` changes.
 */
export function CloudProjectCover({ project, listUpdatedAt, size, style }) {
  const uri = usePhotoUrlResolver()(project.thumbnailUrl);
  const [failedAttempt, setFailedAttempt] = useState(null);
  const attempt = `${uri} ${listUpdatedAt}`;
  if (uri && attempt !== failedAttempt) {
    return <Photo uri={uri} onError={() => setFailedAttempt(attempt)} style={style} />;
  }
  const { color } = suggestCategoryAppearance(project.title);
  return <CategoryTile icon="hammer-wrench" color={color} size={size} style={style} />;
}
