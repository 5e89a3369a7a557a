import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { createDocumentFilePicker } from '../../src/platform/documentFilePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(async () => [{ uri: 'content://documents/7', size: 1200 }]),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///app%20cache/unique/picked-file' },
  ]),
}));

const filePicker = createDocumentFilePicker();

beforeEach(() => jest.clearAllMocks());

it('reports the size before it copies the document', async () => {
  expect(await filePicker.pickFile()).toMatchObject({ sizeBytes: 1200 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it("moves the copy to path and deletes the library's directory", async () => {
  const file = await filePicker.pickFile();
  await file!.copyToPath('/cache/target');
  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: 'content://documents/7', fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  expect(moveFile).toHaveBeenCalledWith(
    '/app cache/unique/picked-file',
    '/cache/target',
  );
  expect(unlink).toHaveBeenCalledWith('/app cache/unique');
});

it('rejects when keepLocalCopy resolves with an error status', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([
      { status: 'error', sourceUri: '', copyError: 'ENOSPC' },
    ]);
  const file = await filePicker.pickFile();
  await expect(file!.copyToPath('/cache/target')).rejects.toThrow('ENOSPC');
});

it('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickFile()).toBeNull();
});

it('rejects with any other picker error', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
  await expect(filePicker.pickFile()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
