import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import type {ShareSheet, TextFile} from '../device/system';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  shareFile: file => shareFromCache(file, 'utf8'),
  async shareView(view) {
    // On Android, view-shot's own temporary file can be in the external cache, which cannot be shared.
    const content = await captureRef(view, {format: 'png', result: 'base64'});
    await shareFromCache(
      {name: 'nightjar.png', mimeType: 'image/png', content},
      'base64',
    );
  },
};

/** The file stays in the cache, because on Android the receiving app reads it after `open` resolves. */
async function shareFromCache(
  {name, mimeType, content}: TextFile,
  encoding: 'utf8' | 'base64',
): Promise<void> {
  const safeName = name.replace(/[\\/:*?"<>|#%]/g, '-');
  const path = `${BlobUtil.fs.dirs.CacheDir}/${safeName}`;
  await BlobUtil.fs.writeFile(path, content, encoding);
  await Share.open({
    url: `file://${encodeURI(path)}`,
    type: mimeType,
    failOnCancel: false,
  });
}
