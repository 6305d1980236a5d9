import { useState } from 'react';

import { suggestCategoryAppearance } from '../../domain/categoryAppearance';
import { usePhotoUrlResolver } from '../../hooks/useLibrary';
import { CategoryTile } from '../parts/CategoryTile';
import { Photo } from '../photos/Photo';

/** A project summary's thumbnail, or an icon when it has none or it cannot be loaded. */
export function CloudProjectCover({ project, size, style }) {
  const uri = usePhotoUrlResolver()(project.thumbnailUrl);
  const [failedUri, setFailedUri] = useState(null);
  if (uri && uri !== failedUri) {
    return <Photo uri={uri} onError={() => setFailedUri(uri)} style={style} />;
  }
  const { color } = suggestCategoryAppearance(project.title);
  return <CategoryTile icon="hammer-wrench" color={color} size={size} style={style} />;
}
