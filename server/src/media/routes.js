import { Router } from 'express';
import { HttpError } from '../http/HttpError.js';
import { parsePhotoUpload } from './photoUpload.js';
import { isMediaFileName } from './photoUrls.js';

export function createMediaRouter({ photoService, mediaStorage, guardWrite }) {
  const router = Router();

  router.post('/', guardWrite, parsePhotoUpload, async (request, response) => {
    const url = await photoService.uploadPhoto(request.ownerId, request.file.buffer);
    response.status(201).json({ url });
  });

  router.get('/:name', (request, response) => {
    const fileName = request.params.name;
    if (!isMediaFileName(fileName)) {
      throw new HttpError(404, 'No photo has this name');
    }
    response.sendFile(mediaStorage.getRelativePath(fileName), {
      root: mediaStorage.rootDirectory,
      headers: { 'Cache-Control': 'public, max-age=31536000, immutable' },
    });
  });

  return router;
}
