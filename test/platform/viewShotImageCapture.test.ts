import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createViewShotImageCapture } from '../../src/platform/viewShotImageCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = {} as View;

function captureView(nativeResult = '/tmp/card.png') {
  jest.mocked(captureRef).mockResolvedValue(nativeResult);
  return createViewShotImageCapture().captureView(view, {
    widthPx: 1080,
    heightPx: 1920,
  });
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 2, 540, 960],
  ['ios', 3, 360, 640],
  ['android', 2.625, 1080, 1920],
] as const)(
  'on %s at pixel ratio %d requests a PNG of %d × %d',
  async (system, pixelRatio, width, height) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    await captureView();
    expect(captureRef).toHaveBeenLastCalledWith(
      view,
      expect.objectContaining({ format: 'png', width, height }),
    );
  },
);

it.each([
  ['/private/tmp/ReactNative/card.png', '/private/tmp/ReactNative/card.png'],
  [
    'file:///storage/SD%20card/cache/card.png',
    '/storage/SD card/cache/card.png',
  ],
])(
  'converts the native result %s to a path',
  async (nativeResult, expectedPath) => {
    expect(await captureView(nativeResult)).toBe(expectedPath);
  },
);
