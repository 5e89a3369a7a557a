import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { createCameraRollPhotoLibrary } from '../../src/platform/cameraRollPhotoLibrary';
import NativeAppEnvironment from '../../src/platform/specs/NativeAppEnvironment';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('../../src/platform/specs/NativeAppEnvironment', () => ({
  addImageToPhotos: jest.fn(),
}));

let savedPaths: string[];
let hasRequestedReadAccess: boolean;
let writeError: Error | null;

async function writeImage(path: string): Promise<void> {
  if (writeError) {
    throw writeError;
  }
  savedPaths.push(path);
}

const saveImage = () =>
  createCameraRollPhotoLibrary().saveImage('/cache/card.png');

beforeEach(() => {
  savedPaths = [];
  hasRequestedReadAccess = false;
  writeError = null;
  (CameraRoll.saveAsset as jest.Mock).mockImplementation(async url => {
    await writeImage(new URL(url).pathname);
    if (Platform.OS === 'ios') {
      // The library reads the asset back, and the user refuses the prompt that this raises.
      hasRequestedReadAccess = true;
      throw new Error('PHPhotosErrorDomain error 3311');
    }
  });
  jest
    .mocked(NativeAppEnvironment.addImageToPhotos)
    .mockImplementation(path =>
      Platform.OS === 'ios'
        ? writeImage(path)
        : Promise.reject(new Error('addImageToPhotos requires iOS')),
    );
});

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', operatingSystem => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', operatingSystem));

  it('saves the image once', async () => {
    await saveImage();
    expect(savedPaths).toEqual(['/cache/card.png']);
  });

  it('requests no read access to the library', async () => {
    await saveImage();
    expect(hasRequestedReadAccess).toBe(false);
  });

  it('rejects if the image cannot be written', async () => {
    writeError = new Error('There is not enough space');
    await expect(saveImage()).rejects.toThrow(writeError);
  });
});
