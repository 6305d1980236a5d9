import { ignoreNotFound } from '../../api/errors';
import { createCloudPartDraft } from '../../domain/library/cloudContent';
import { createPartInput } from '../../domain/library/publicContent';
import { downloadPhoto } from './photoDownloads';
import { sendWithPhotos } from './photoUploads';

/** Publishing a part again updates its record, because its id is the idempotency key. */
export function publishPart(services, part) {
  const photoPaths = part.photoPath ? [part.photoPath] : [];
  return sendWithPhotos(services, { photoPaths }, (getPhotoUrl) =>
    services.api.createPart(createPartInput(part, getPhotoUrl), part.id),
  );
}

export function removeCloudPart({ api }, { cloudId }) {
  return api.deletePart(cloudId).catch(ignoreNotFound);
}

/**
 * The draft of a new part. It is useful without its photo, so a failed download is not an error.
 *
 * @returns {Promise<{ draft: object, isPhotoMissing: boolean }>}
 */
export async function copyCloudPart(services, cloudPart) {
  const url = services.api.resolvePhotoUrl(cloudPart.photoUrl);
  const photoPath = url && (await downloadPhoto(services, url).catch(() => null));
  return {
    draft: { ...createCloudPartDraft(cloudPart), photoPath },
    isPhotoMissing: url !== null && photoPath === null,
  };
}
