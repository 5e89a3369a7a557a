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
  pick: jest.fn(async () => [
    { uri: 'content://documents/7', name: 'May.gpx', size: 1200 },
    { uri: 'content://documents/8', name: null, size: null },
  ]),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///app%20cache/unique/picked-file' },
  ]),
}));

const filePicker = createDocumentFilePicker();

beforeEach(() => jest.clearAllMocks());

it('lets the user pick several files', async () => {
  await filePicker.pickFiles();
  expect(pick).toHaveBeenCalledWith({
    mode: 'import',
    allowMultiSelection: true,
  });
});

it('reports each name and size before it copies a document', async () => {
  expect(await filePicker.pickFiles()).toMatchObject([
    { name: 'May.gpx', sizeBytes: 1200 },
    { name: '8', sizeBytes: null },
  ]);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it("moves the copy to path and deletes the library's directory", async () => {
  const [file] = await filePicker.pickFiles();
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
  const [file] = await filePicker.pickFiles();
  await expect(file!.copyToPath('/cache/target')).rejects.toThrow('ENOSPC');
});

it('returns no file when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickFiles()).toEqual([]);
});

it('rejects with any other picker error', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
  await expect(filePicker.pickFiles()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
