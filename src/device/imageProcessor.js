import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const imageProcessor = {
  /** Loading applies the EXIF orientation; encoding drops all metadata, GPS included. */
  async resizeToJpeg(uri, { maxEdge, quality }) {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects = [context];
    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);

      // resize() would also upscale.
      if (Math.max(image.width, image.height) > maxEdge) {
        context.resize(image.width >= image.height ? { width: maxEdge } : { height: maxEdge });
        image = await context.renderAsync();
        nativeObjects.push(image);
      }

      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return result.uri;
    } finally {
      // A decoded 12-megapixel photo holds about 48 MB until it is released.
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
