import BlobUtil from 'react-native-blob-util';
import {v4 as generateUuid} from 'uuid';
import type {PhotoStore} from '../device/photos';

const FILE_SCHEME = 'file://';

/** Unlike the temporary and cache directories, the system never purges `DocumentDir`. */
function getPath(fileName: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${fileName}`;
}

function getUri(fileName: string): string {
  return FILE_SCHEME + encodeURI(getPath(fileName));
}

export const photoStore: PhotoStore = {
  async save(uri) {
    const fileName = `photo-${generateUuid()}.jpg`;
    const sourcePath = decodeURIComponent(uri.replace(FILE_SCHEME, ''));
    await BlobUtil.fs.cp(sourcePath, getPath(fileName));
    return fileName;
  },
  getUri,
  async getFormPart(fileName) {
    // The networking layer reports a missing file as a network error, which the outbox would retry forever.
    if (!(await BlobUtil.fs.exists(getPath(fileName)))) {
      throw new Error(`the queued photo ${fileName} does not exist`);
    }
    // Android requires a `type`; the server detects the actual format from the bytes.
    return {uri: getUri(fileName), name: fileName, type: 'image/jpeg'};
  },
  async remove(fileName) {
    // On Android, `unlink` rejects when the file is missing.
    if (await BlobUtil.fs.exists(getPath(fileName))) {
      await BlobUtil.fs.unlink(getPath(fileName));
    }
  },
};
