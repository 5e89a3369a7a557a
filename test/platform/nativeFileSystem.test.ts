import {
  appendFile,
  exists,
  read,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { createNativeFileSystem } from '../../src/platform/nativeFileSystem';
import { getFileName } from '../../src/shared/utils/filePaths';
import { yieldToEventLoop } from '../../src/shared/utils/yieldToEventLoop';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  exists: jest.fn(),
  read: jest.fn(),
  readdir: jest.fn(async () => []),
  stat: jest.fn(async () => ({ size: 1200 })),
  unlink: jest.fn(),
}));

const BYTES = Uint8Array.of(0, 200, 255, 10);
const BASE64 = 'AMj/Cg==';

const fileSystem = createNativeFileSystem();

beforeEach(() => jest.clearAllMocks());

it('appends bytes as Base64', async () => {
  await fileSystem.appendBytes('/cache/file', BYTES);
  expect(appendFile).toHaveBeenCalledWith('/cache/file', BASE64, 'base64');
});

it('passes byteCount before offset to read, and decodes the result', async () => {
  jest.mocked(read).mockResolvedValueOnce(BASE64);
  const bytes = await fileSystem.readBytes('/cache/file', 100, 4);
  expect(read).toHaveBeenCalledWith('/cache/file', 4, 100, 'base64');
  expect([...bytes]).toEqual([...BYTES]);
});

it('returns the size from stat', async () => {
  expect(await fileSystem.getSizeBytes('/cache/file')).toBe(1200);
});

it('calls unlink only for a file that exists', async () => {
  jest.mocked(exists).mockImplementation(async path => path === '/cache/file');
  await fileSystem.deleteFile('/cache/missing');
  await fileSystem.deleteFile('/cache/file');
  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/file']]);
});

it('deletes only its own temporary files at startup', async () => {
  const path = fileSystem.getTemporaryPath('export');
  jest.mocked(readdir).mockResolvedValueOnce(['shared', getFileName(path)]);
  createNativeFileSystem();
  await yieldToEventLoop();
  expect(jest.mocked(unlink).mock.calls).toEqual([[path]]);
});
