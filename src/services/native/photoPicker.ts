import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {PhotoPicker} from '../device/photos';

/** Large enough for a long receipt's print, and smaller than any camera's output. */
const MAX_DIMENSION_PIXELS = 2560;

/**
 * Resizing drops the EXIF location and, on iOS, stores the pixels upright.
 * A `quality` below 1 makes iOS re-encode HEIC, which the server cannot decode, as JPEG.
 */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION_PIXELS,
  maxHeight: MAX_DIMENSION_PIXELS,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, errorMessage, assets} =
      await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode !== undefined) {
      throw new Error(
        `the ${source} picker failed with ${errorCode}: ${errorMessage ?? 'no message'}`,
      );
    }
    const {uri, width = 0, height = 0} = assets?.[0] ?? {};
    if (!uri || width <= 0 || height <= 0) {
      throw new Error(`the ${source} picker returned no decodable image`);
    }
    return {uri, aspectRatio: width / height};
  },
};
