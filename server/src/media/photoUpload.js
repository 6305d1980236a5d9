import multer from 'multer';
import { createValidationError, HttpError } from '../http/HttpError.js';
import { MAX_UPLOAD_BYTES } from '../limits.js';

const parseMultipartBody = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 },
}).single('photo');

/** Middleware that puts the multipart field `photo` in `request.file`. */
export function parsePhotoUpload(request, response, next) {
  parseMultipartBody(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      next(new HttpError(413, `photo exceeds ${MAX_UPLOAD_BYTES} bytes`));
    } else if (error || !request.file) {
      const message = 'must be a file and the only field of a multipart body';
      next(createValidationError([{ field: 'photo', message }]));
    } else {
      next();
    }
  });
}
