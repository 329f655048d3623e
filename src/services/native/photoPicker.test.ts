import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

describe.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('%s', (source, launchPicker) => {
  it('returns the file and its aspect ratio', async () => {
    launchPicker.mockResolvedValueOnce({
      assets: [{uri: 'file:///tmp/a.jpg', width: 1920, height: 2560}],
    });
    expect(await photoPicker.pickPhoto(source)).toEqual({
      uri: 'file:///tmp/a.jpg',
      aspectRatio: 0.75,
    });
  });

  it('requests resizing and re-encoding', async () => {
    launchPicker.mockResolvedValueOnce({didCancel: true});
    await photoPicker.pickPhoto(source);
    expect(launchPicker.mock.lastCall[0]).toMatchObject({
      maxWidth: 2560,
      maxHeight: 2560,
      quality: 0.8,
    });
  });

  it('returns null on cancellation', async () => {
    launchPicker.mockResolvedValueOnce({didCancel: true});
    expect(await photoPicker.pickPhoto(source)).toBeNull();
  });
});

it.each(['camera_unavailable', 'permission', 'others'])(
  'rejects on the error code %s',
  async errorCode => {
    launchCamera.mockResolvedValueOnce({errorCode});
    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow(errorCode);
  },
);

it.each([0, -1])('rejects an undecodable image of size %i', async size => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{uri: 'file:///tmp/a.jpg', width: size, height: size}],
  });
  await expect(photoPicker.pickPhoto('library')).rejects.toThrow(
    'no decodable image',
  );
});
