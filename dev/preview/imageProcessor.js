export function createImageProcessor(fileStore) {
  return {
    async resizeToJpeg(uri, { maxEdge, quality }) {
      // createImageBitmap applies the EXIF orientation.
      const bitmap = await createImageBitmap(await fileStore.readUri(uri));
      const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
      const canvas = new OffscreenCanvas(
        Math.max(1, Math.round(bitmap.width * scale)),
        Math.max(1, Math.round(bitmap.height * scale)),
      );
      const context = canvas.getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      bitmap.close();
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
    },
  };
}
