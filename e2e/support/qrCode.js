import decodeQr from 'jsqr';

/** Takes a screenshot of `locator` and returns the text of the QR code in it. */
export async function readQrCode(locator) {
  const screenshot = await locator.screenshot();
  const { pixels, width, height } = await locator
    .page()
    .evaluate(decodePng, screenshot.toString('base64'));
  return decodeQr(Uint8ClampedArray.from(pixels), width, height)?.data;
}

/** Runs in the browser. */
async function decodePng(base64) {
  const image = new Image();
  image.src = `data:image/png;base64,${base64}`;
  await image.decode();
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  return { pixels: [...context.getImageData(0, 0, width, height).data], width, height };
}
