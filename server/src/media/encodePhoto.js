import sharp from 'sharp';
import { HttpError } from '../http/HttpError.js';
import { MAX_UPLOAD_PIXELS } from '../limits.js';

const PHOTO_EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 600;
const JPEG_QUALITY = 82;

// sharp would otherwise also parse SVG, TIFF, HEIF and GIF from anonymous clients.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

function encodeJpeg(bytes, maxEdge) {
  return sharp(bytes, { autoOrient: true, limitInputPixels: MAX_UPLOAD_PIXELS })
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

async function decodeOrReject(decode) {
  try {
    return await decode();
  } catch {
    throw new HttpError(415, 'photo must be a complete JPEG, PNG or WebP image');
  }
}

/**
 * Re-encodes an upload as an upright JPEG without metadata, and makes its thumbnail.
 *
 * @returns {Promise<{ photo: Buffer, thumbnail: Buffer }>}
 */
export async function encodePhoto(bytes) {
  // Reads the header only, so the pixel limit can be off and get its own status.
  const { width, height } = await decodeOrReject(() =>
    sharp(bytes, { limitInputPixels: false }).metadata(),
  );
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new HttpError(413, `photo exceeds ${MAX_UPLOAD_PIXELS} pixels: ${width} x ${height}`);
  }

  const photo = await decodeOrReject(() => encodeJpeg(bytes, PHOTO_EDGE_PIXELS));
  return { photo, thumbnail: await encodeJpeg(photo, THUMBNAIL_EDGE_PIXELS) };
}
