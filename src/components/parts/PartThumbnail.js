import { Photo } from '../photos/Photo';
import { CategoryTile, getTileRadius } from './CategoryTile';

/** A part's photo, or else its category's icon. Free text has no `part`. */
export function PartThumbnail({ part, size = 52 }) {
  if (!part?.photoPath) {
    return <CategoryTile icon={part?.categoryIcon} color={part?.categoryColor} size={size} />;
  }
  const style = { width: size, height: size, borderRadius: getTileRadius(size) };
  return <Photo isThumbnail path={part.photoPath} style={style} />;
}
