import { CategoryTile, getTileShape } from '../parts/CategoryTile';
import { Photo } from '../photos/Photo';

/** The cover photo of a project list item, or else the icon of one of its parts' categories. */
export function ProjectThumbnail({ project, size }) {
  if (!project.coverPhotoPath) {
    return (
      <CategoryTile
        icon={project.categoryIcon ?? 'tools'}
        color={project.categoryColor ?? 'orange'}
        size={size}
      />
    );
  }

  return <Photo isThumbnail path={project.coverPhotoPath} style={getTileShape(size)} />;
}
