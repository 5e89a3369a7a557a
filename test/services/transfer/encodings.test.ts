import { gzipSync } from 'node:zlib';
import { createTestPlatform } from '../../support/createTestPlatform';
import { buildGpxDocument, buildGpxTrack } from '../../support/gpxDocuments';
import { importFile, readStoredData } from '../../support/transferActions';

const DOCUMENT = buildGpxDocument(buildGpxTrack());

/** Each character of `nameBytes` is one byte of the track's name. */
function encodeDocument(label: string, nameBytes: string): Buffer {
  return Buffer.from(
    DOCUMENT.replace('UTF-8', label).replace('Café run', nameBytes),
    'latin1',
  );
}

async function importName(content: Uint8Array | string) {
  const platform = await createTestPlatform();
  await importFile(platform, content);
  return (await readStoredData(platform)).drives[0]!.name;
}

it.each([
  ['ISO-8859-1', 'Cañada', 'Ca\xF1ada'],
  ['windows-1252', '5 €', '5 \x80'],
  ['Windows-1251', 'Дом', '\xC4\xEE\xEC'],
  ['Shift_JIS', '東京', '\x93\x8C\x8B\x9E'],
])(
  'decodes a file that declares %s',
  async (label, expectedName, nameBytes) => {
    expect(await importName(encodeDocument(label, nameBytes))).toBe(
      expectedName,
    );
  },
);

it.each(['utf8', 'utf16le'] as const)(
  'decodes %s with a byte order mark',
  async encoding => {
    expect(await importName(Buffer.from(`\uFEFF${DOCUMENT}`, encoding))).toBe(
      'Café run',
    );
  },
);

it('decodes characters that span two chunks', async () => {
  const description = `<desc>${'€'.repeat(100_000)}</desc>`;
  expect(await importName(buildGpxDocument(description, buildGpxTrack()))).toBe(
    'Café run',
  );
});

it.each([
  [
    'bytes that contradict the declaration',
    'wrongEncoding',
    encodeDocument('UTF-8', 'Ca\xF1ada'),
  ],
  ['an unknown label', 'wrongEncoding', encodeDocument('EBCDIC', 'Name')],
  ['a photo', 'notGpx', Buffer.from('\xFF\xD8\xFF\xE0\x00\x10JFIF', 'latin1')],
  [
    'a FIT file',
    'notGpx',
    Buffer.from('\x0C\x20\x54\x08\xA3\x9C\x00\x00.FIT', 'latin1'),
  ],
  ['a gzip file', 'notGpx', gzipSync(DOCUMENT)],
  ['a ZIP file', 'notGpx', Buffer.from('PK\x03\x04\xF1', 'latin1')],
])('refuses %s with the code %s', async (_, code, content) => {
  await expect(importName(content)).rejects.toMatchObject({ code });
});
