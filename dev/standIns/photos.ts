import type {
  PhotoPicker,
  PhotoStore,
  PickedPhoto,
} from '../../src/services/device/photos';

/** Small enough for several photos to fit in `localStorage`. */
const PHOTO_WIDTH = 900;

async function readPhoto(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file, {resizeWidth: PHOTO_WIDTH});
  const {width, height} = bitmap;
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return {
    uri: canvas.toDataURL('image/jpeg', 0.8),
    aspectRatio: width / height,
  };
}

export const photoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.onchange = () =>
        resolve(input.files?.[0] ? readPhoto(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

export const photoStore: PhotoStore = {
  async save(uri) {
    const fileName = `${crypto.randomUUID()}.jpg`;
    localStorage.setItem(fileName, uri);
    return fileName;
  },
  getUri: fileName => localStorage.getItem(fileName) ?? '',
  getFormPart: async fileName =>
    (await fetch(photoStore.getUri(fileName))).blob(),
  remove: async fileName => localStorage.removeItem(fileName),
};
