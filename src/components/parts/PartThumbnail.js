import { Photo } from '../photos/Photo';
import { CategoryTile, getTileShape } from './CategoryTile';

/** A part's photo, or else its category's icon. Free text has no `part`. */
export function PartThumbnail({ part, size = 52 }) {
  if (!part?.photoPath) {
    return <CategoryTile icon={part?.categoryIcon} color={part?.categoryColor} size={size} />;
  }

  return <Photo isThumbnail path={part.photoPath} style={getTileShape(size)} />;
}
