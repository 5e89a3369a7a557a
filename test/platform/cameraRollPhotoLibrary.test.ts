import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { createCameraRollPhotoLibrary } from '../../src/platform/cameraRollPhotoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const saveImage = () =>
  createCameraRollPhotoLibrary().saveImage('/cache/card.png');

function rejectNextSave(code: string, message: string) {
  jest
    .mocked(CameraRoll.saveAsset)
    .mockRejectedValueOnce(Object.assign(new Error(message), { code }));
}

it('saves a file URL without an album, which would need read access', async () => {
  await saveImage();
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///cache/card.png', {
    type: 'photo',
  });
});

it('resolves when iOS saved the image but could not read it back', async () => {
  rejectNextSave('E_UNABLE_TO_SAVE', 'Unknown error from a native module');
  await expect(saveImage()).resolves.toBeUndefined();
});

it.each([
  ['E_UNABLE_TO_SAVE', 'There is not enough space'],
  ['E_PHOTO_LIBRARY_AUTH_DENIED', 'Access to photo library was denied'],
])('rejects with %s: %s', async (code, message) => {
  rejectNextSave(code, message);
  await expect(saveImage()).rejects.toThrow(message);
});
