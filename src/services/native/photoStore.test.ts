import BlobUtil from 'react-native-blob-util';
import {photoStore} from './photoStore';

jest.mock('uuid', () => ({v4: () => 'uuid'}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {DocumentDir: '/app data'},
    cp: jest.fn(),
    exists: jest.fn(),
    unlink: jest.fn(),
  },
}));

it('copies a photo to the document directory and returns its name', async () => {
  expect(await photoStore.save('file:///tmp/My%20Photo.heic')).toBe(
    'photo-uuid.jpg',
  );
  expect(BlobUtil.fs.cp).toHaveBeenCalledWith(
    '/tmp/My Photo.heic',
    '/app data/photo-uuid.jpg',
  );
});

it('builds the form part from the file name', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);
  expect(await photoStore.getFormPart('a.jpg')).toEqual({
    uri: 'file:///app%20data/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('rejects the form part of a missing file', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);
  await expect(photoStore.getFormPart('a.jpg')).rejects.toThrow(
    'a.jpg does not exist',
  );
});

it('removes a file', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);
  await photoStore.remove('a.jpg');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/app data/a.jpg');
});

it('succeeds in removing a missing file', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);
  BlobUtil.fs.unlink.mockRejectedValue(new Error('Failed to delete'));
  await expect(photoStore.remove('a.jpg')).resolves.toBeUndefined();
});
