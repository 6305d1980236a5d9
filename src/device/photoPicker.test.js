import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('takePhoto returns the URI of the photo', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.jpg' }] });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'picked', uris: ['file:///a.jpg'] });
});

test('takePhoto reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied', uris: [] });
});

test('takePhoto reports the storage permission that older Android versions deny', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied', uris: [] });
});

test('takePhoto passes on any other failure', async () => {
  launchCameraAsync.mockRejectedValue(new Error('no camera'));

  await expect(photoPicker.takePhoto()).rejects.toThrow('no camera');
});

test('pickPhotos reports a canceled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos({ limit: 1 })).toEqual({ status: 'canceled', uris: [] });
});

test('pickPhotos drops photos beyond the limit', async () => {
  const assets = [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect((await photoPicker.pickPhotos({ limit: 2 })).uris).toEqual(['a', 'b']);
});
