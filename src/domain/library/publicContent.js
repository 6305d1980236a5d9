// Everything that sharing sends to the server is selected here, so stock and bins cannot leak.

/** The ProjectInput of a project. `getPhotoUrl` maps a photo's path to its URL on the server. */
export function createProjectInput(project, getPhotoUrl) {
  return {
    title: project.title,
    description: project.description,
    photoUrls: project.photoPaths.map((photoPath) => getPhotoUrl(photoPath)),
    steps: project.steps.map(({ text, photoPath }, order) => ({
      order,
      text,
      photoUrl: photoPath && getPhotoUrl(photoPath),
    })),
    parts: project.lines.map(({ brand, partNumber, description, requiredQty }) => ({
      brand,
      partNumber,
      description,
      qty: requiredQty,
    })),
  };
}

/** The PartInput of a part. */
export function createPartInput(part, getPhotoUrl) {
  return {
    brand: part.brand,
    partNumber: part.partNumber,
    description: part.description,
    category: part.categoryName ?? '',
    datasheetUrl: part.datasheetUrl,
    photoUrl: part.photoPath && getPhotoUrl(part.photoPath),
  };
}
