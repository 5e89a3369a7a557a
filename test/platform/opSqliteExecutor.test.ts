import { moveFile } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { createOpSqliteExecutor } from '../../src/platform/opSqliteExecutor';

const mockConnection = {
  close: jest.fn(),
  executeRaw: jest.fn().mockResolvedValue({ rawRows: [[7, null]] }),
};

jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(() => mockConnection),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async (path: string) => !path.endsWith('-shm'),
  moveFile: jest.fn(),
}));
jest.mock('../../src/platform/specs/NativeAppEnvironment', () => ({
  getNoBackupDirectory: async () => '/data/no_backup',
}));

afterEach(() => jest.clearAllMocks());

it('opens one connection in the directory that backups exclude', async () => {
  const executor = createOpSqliteExecutor();
  await executor.executeSql('SELECT 1', []);
  await executor.executeSql('SELECT 2', []);
  expect(jest.mocked(open).mock.calls).toEqual([
    [{ name: 'hexmile.sqlite', location: '/data/no_backup' }],
  ]);
});

it('enables durable write-ahead logging before the first statement', async () => {
  await createOpSqliteExecutor().executeSql('SELECT ?', [7]);
  expect(mockConnection.executeRaw.mock.calls).toEqual([
    ['PRAGMA journal_mode = WAL'],
    ['PRAGMA synchronous = FULL'],
    ['SELECT ?', [7]],
  ]);
});

it('returns rows as arrays of column values', async () => {
  expect(
    await createOpSqliteExecutor().executeSql('SELECT 7, NULL', []),
  ).toEqual([[7, null]]);
});

it('closes the connection and reopens it after a failed configuration', async () => {
  const executor = createOpSqliteExecutor();
  mockConnection.executeRaw.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(executor.executeSql('SELECT 1', [])).rejects.toThrow(
    'SQLITE_FULL',
  );
  await executor.executeSql('SELECT 1', []);
  expect(mockConnection.close).toHaveBeenCalledTimes(1);
  expect(open).toHaveBeenCalledTimes(2);
});

describe('archiveDatabase', () => {
  it('renames the write-ahead log and then the database', async () => {
    jest.spyOn(Date, 'now').mockReturnValueOnce(1234);
    await createOpSqliteExecutor().archiveDatabase();
    expect(jest.mocked(moveFile).mock.calls).toEqual([
      [
        '/data/no_backup/hexmile.sqlite-wal',
        '/data/no_backup/corrupt-1234-hexmile.sqlite-wal',
      ],
      [
        '/data/no_backup/hexmile.sqlite',
        '/data/no_backup/corrupt-1234-hexmile.sqlite',
      ],
    ]);
  });

  it('closes the connection, so that the next statement opens a new file', async () => {
    const executor = createOpSqliteExecutor();
    await executor.executeSql('SELECT 1', []);
    await executor.archiveDatabase();
    await executor.executeSql('SELECT 1', []);
    expect(mockConnection.close).toHaveBeenCalledTimes(1);
    expect(open).toHaveBeenCalledTimes(2);
  });
});
