import { suggestCategoryAppearance } from '../../domain/inventory/categoryAppearance';
import { usePhotoUrlResolver } from '../../hooks/useLibrary';
import { CategoryTile, getTileShape } from '../parts/CategoryTile';
import { Photo } from '../photos/Photo';

const SIZE = 52;

/** A CloudPart's photo, or else the icon that its category would get here. */
export function CloudPartThumbnail({ part }) {
  const uri = usePhotoUrlResolver()(part.thumbnailUrl);
  if (uri) return <Photo uri={uri} style={getTileShape(SIZE)} />;
  return (
    <CategoryTile {...(part.category && suggestCategoryAppearance(part.category))} size={SIZE} />
  );
}
