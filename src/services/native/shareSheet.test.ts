import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, writeFile: jest.fn()},
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: async () => 'UE5H'}));

const CALENDAR_FILE = {
  name: 'Café night.ics',
  mimeType: 'text/calendar',
  content: 'BEGIN',
};

it('shares text without failing on dismissal', async () => {
  await shareSheet.shareText('Join us');
  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Join us',
    failOnCancel: false,
  });
});

it('shares a text file from the cache', async () => {
  await shareSheet.shareFile(CALENDAR_FILE);
  expect(BlobUtil.fs.writeFile).toHaveBeenLastCalledWith(
    '/cache/Café night.ics',
    'BEGIN',
    'utf8',
  );
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/Caf%C3%A9%20night.ics',
    type: 'text/calendar',
    failOnCancel: false,
  });
});

it('replaces path and URL delimiters in a file name', async () => {
  await shareSheet.shareFile({...CALENDAR_FILE, name: 'AC/DC #1?.ics'});
  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/AC-DC%20-1-.ics');
});

it('shares a view as a PNG file', async () => {
  await shareSheet.shareView({});
  expect(BlobUtil.fs.writeFile).toHaveBeenLastCalledWith(
    '/cache/nightjar.png',
    'UE5H',
    'base64',
  );
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/nightjar.png',
    type: 'image/png',
  });
});
