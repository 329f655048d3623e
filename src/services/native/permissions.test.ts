import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {createPermissions} from './permissions';

jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: {CAMERA: 'camera', LOCATION_WHEN_IN_USE: 'whenInUse'},
    ANDROID: {ACCESS_COARSE_LOCATION: 'coarse', ACCESS_FINE_LOCATION: 'fine'},
  },
  check: jest.fn(),
  checkNotifications: jest.fn(),
  openSettings: jest.fn(),
  request: jest.fn(),
  requestMultiple: jest.fn(),
  requestNotifications: jest.fn(),
}));

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('reports the status %s as %s', async (nativeStatus, expectedStatus) => {
  check.mockResolvedValue(nativeStatus);
  expect(await createPermissions().check('location')).toBe(expectedStatus);
});

it('needs the camera permission on iOS only', async () => {
  request.mockResolvedValue('blocked');
  expect(await createPermissions().request('camera')).toBe(
    Platform.select({ios: 'blocked', android: 'granted'}),
  );
});

it('accepts approximate location', async () => {
  request.mockResolvedValue('granted');
  requestMultiple.mockResolvedValue({coarse: 'granted', fine: 'denied'});
  expect(await createPermissions().request('location')).toBe('granted');
});

it('checks the location permission that approximate access satisfies', async () => {
  await createPermissions().check('location');
  expect(check).toHaveBeenLastCalledWith(
    Platform.select({ios: 'whenInUse', android: 'coarse'}),
  );
});

describe('after a blocked request', () => {
  let permissions;

  beforeEach(async () => {
    checkNotifications.mockResolvedValue({status: 'denied', settings: {}});
    requestNotifications.mockResolvedValue({status: 'blocked', settings: {}});
    permissions = createPermissions();
    await permissions.request('notifications');
  });

  it('reports blocked although the library reports denied', async () => {
    expect(await permissions.check('notifications')).toBe('blocked');
  });

  it('reports a later grant', async () => {
    checkNotifications.mockResolvedValue({status: 'granted', settings: {}});
    expect(await permissions.check('notifications')).toBe('granted');
  });

  it('allows another request once Settings has been opened', async () => {
    await permissions.openSettings();
    expect(await permissions.check('notifications')).toBe('denied');
  });
});
