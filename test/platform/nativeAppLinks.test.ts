import { DeviceEventEmitter, Linking } from 'react-native';
import { createNativeAppLinks } from '../../src/platform/nativeAppLinks';
import NativeAppEnvironment from '../../src/platform/specs/NativeAppEnvironment';

jest.mock('../../src/platform/specs/NativeAppEnvironment', () => ({
  consumeLaunchUrl: jest.fn(),
}));

const SIGN_IN_URL = 'hexmile://sign-in#token=abc';

it.each([
  ['an iOS scene', SIGN_IN_URL, null, SIGN_IN_URL],
  ['an Android intent', null, SIGN_IN_URL, SIGN_IN_URL],
  ['the home screen', null, null, null],
])(
  'returns the initial URL of a launch from %s',
  async (_source, sceneUrl, intentUrl, expected) => {
    jest
      .mocked(NativeAppEnvironment.consumeLaunchUrl)
      .mockResolvedValue(sceneUrl);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(intentUrl);
    expect(await createNativeAppLinks().getInitialUrl()).toBe(expected);
  },
);

it('returns the URL of an iOS scene to every reader', async () => {
  jest
    .mocked(NativeAppEnvironment.consumeLaunchUrl)
    .mockResolvedValue(null)
    .mockResolvedValueOnce(SIGN_IN_URL);
  const appLinks = createNativeAppLinks();
  expect(
    await Promise.all([appLinks.getInitialUrl(), appLinks.getInitialUrl()]),
  ).toEqual([SIGN_IN_URL, SIGN_IN_URL]);
});

it('forwards URLs until the listener unsubscribes', () => {
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, handler) =>
      DeviceEventEmitter.addListener(type, handler),
    );
  const listener = jest.fn();
  const unsubscribe = createNativeAppLinks().onUrl(listener);
  DeviceEventEmitter.emit('url', { url: SIGN_IN_URL });
  unsubscribe();
  DeviceEventEmitter.emit('url', { url: SIGN_IN_URL });
  expect(listener.mock.calls).toEqual([[SIGN_IN_URL]]);
});
