import { moveFile, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { MINUTE_MS } from '../../common/units';
import { createNativeShareSheet } from '../../src/platform/nativeShareSheet';

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(async () => []),
  unlink: jest.fn(async () => {}),
}));

const NOW_MS = Date.UTC(2027, 0, 8);
const DIRECTORY = `/cache/shared/${NOW_MS}`;

jest.useFakeTimers({ now: NOW_MS });
beforeEach(() => jest.clearAllMocks());

function shareCard(system: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', system);
  return createNativeShareSheet().shareFile(
    '/external/1.png',
    'image/png',
    'Card.png',
  );
}

it('shares from the internal cache, without failing on cancellation', async () => {
  await shareCard('android');
  expect(moveFile).toHaveBeenCalledWith(
    '/external/1.png',
    `${DIRECTORY}/Card.png`,
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${DIRECTORY}/Card.png`,
    type: 'image/png',
    failOnCancel: false,
  });
});

it.each([true, false])('resolves with success, which is %s', async success => {
  jest.mocked(Share.open).mockResolvedValueOnce({ success, message: '' });
  expect(await shareCard('ios')).toBe(success);
});

it("percent-encodes the file's own name when fileName is omitted", async () => {
  await createNativeShareSheet().shareFile(
    '/cache/Día #1.gpx',
    'application/gpx+xml',
  );
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: `file://${DIRECTORY}/D%C3%ADa%20%231.gpx` }),
  );
});

it('deletes the file on iOS when the sheet has closed', async () => {
  await shareCard('ios');
  expect(unlink).toHaveBeenCalledWith(DIRECTORY);
});

it('rejects and deletes the file on iOS when sharing fails', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('activityError'));
  await expect(shareCard('ios')).rejects.toThrow('activityError');
  expect(unlink).toHaveBeenCalledWith(DIRECTORY);
});

it('keeps the file on Android for the receiving app', async () => {
  jest
    .mocked(readdir)
    .mockResolvedValueOnce([])
    .mockResolvedValueOnce([String(NOW_MS)]);
  await shareCard('android');
  await jest.runAllTimersAsync();
  expect(unlink).not.toHaveBeenCalled();
});

it('deletes files that are more than an hour old at startup', async () => {
  const [recentMs, expiredMs] = [
    NOW_MS - 59 * MINUTE_MS,
    NOW_MS - 61 * MINUTE_MS,
  ];
  jest.mocked(readdir).mockResolvedValueOnce([recentMs, expiredMs].map(String));
  createNativeShareSheet();
  await jest.runAllTimersAsync();
  expect(jest.mocked(unlink).mock.calls).toEqual([
    [`/cache/shared/${expiredMs}`],
  ]);
});

it('shares text as one message, without failing on cancellation', async () => {
  await createNativeShareSheet().shareText('Join me: https://hexmile.test');
  expect(Share.open).toHaveBeenCalledWith({
    message: 'Join me: https://hexmile.test',
    failOnCancel: false,
  });
});
