import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// Android 9 and older also ask for storage permission when the camera opens.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';
const DENIED_RESULT = { status: 'denied', uris: [] };

function convertResult({ canceled, assets }, limit) {
  if (canceled) {
    return { status: 'canceled', uris: [] };
  }
  // The fallback picker of older Android versions ignores selectionLimit.
  return { status: 'picked', uris: assets.slice(0, limit).map((asset) => asset.uri) };
}

export const photoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      return DENIED_RESULT;
    }
    try {
      return convertResult(await launchCameraAsync({ mediaTypes: ['images'] }), 1);
    } catch (error) {
      if (error.code === PERMISSION_ERROR_CODE) {
        return DENIED_RESULT;
      }
      throw error;
    }
  },

  // The system picker runs outside the app and needs no permission on either platform.
  async pickPhotos({ limit }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    return convertResult(result, limit);
  },
};
