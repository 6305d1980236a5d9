import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxEdge: 1600, quality: 0.8 };

function mockSourceImage(width, height) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///output.jpg' });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 1200, []],
  [640, 480, []],
])('a %i x %i image is resized with %j', async (width, height, expectedCalls) => {
  const { context } = mockSourceImage(width, height);

  await imageProcessor.resizeToJpeg('file:///source.heic', OPTIONS);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('an image within the limit is still re-encoded', async () => {
  mockSourceImage(640, 480);

  expect(await imageProcessor.resizeToJpeg('file:///source.jpg', OPTIONS)).toBe(
    'file:///output.jpg',
  );
});

test('the decoded image is released when saving fails', async () => {
  const { image } = mockSourceImage(640, 480);
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(imageProcessor.resizeToJpeg('file:///source.jpg', OPTIONS)).rejects.toThrow(
    'disk full',
  );

  expect(image.release).toHaveBeenCalledTimes(1);
});
