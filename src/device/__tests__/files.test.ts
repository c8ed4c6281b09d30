import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceExportDependencies } from '../files';

// jest-expo replaces the native side of expo-file-system with a file system in memory.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { files } = createDeviceExportDependencies();

function mockPickedFile(bytes: number[]) {
  const source = new File(Paths.document, 'picked.gpx');
  source.create({ overwrite: true });
  source.write(Uint8Array.from(bytes));
  const asset = { uri: source.uri, name: 'Ride.gpx', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return source;
}

afterEach(() => {
  files.deleteTemporaryFiles();
  jest.restoreAllMocks();
});

test('a written file is shared from the cache under its name and MIME type', async () => {
  const file = files.createFile('Morning drive.gpx', 'gpx');
  file.write(Uint8Array.of(1, 2));
  file.write(Uint8Array.of(3));
  file.close();
  await file.share();
  const expectedFile = new File(Paths.cache, 'export', 'Morning drive.gpx');
  expect(shareAsync).toHaveBeenCalledWith(expectedFile.uri, { mimeType: 'application/gpx+xml' });
  expect([...expectedFile.bytesSync()]).toEqual([1, 2, 3]);
});

test('a file replaces a longer one of the same name', () => {
  for (const bytes of [Uint8Array.of(1, 2, 3), Uint8Array.of(9)]) {
    const file = files.createFile('report.csv', 'csv');
    file.write(bytes);
    file.close();
  }
  expect([...new File(Paths.cache, 'export', 'report.csv').bytesSync()]).toEqual([9]);
});

test('a cancelled picker gives no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFiles({ allowsMultiple: false })).toEqual([]);
});

test.each([
  ['ios', true],
  ['android', false],
] as const)(
  'on %s the picker accepts any type, with copyToCacheDirectory=%s',
  async (platform, copyToCacheDirectory) => {
    jest.replaceProperty(Platform, 'OS', platform);
    mockPickedFile([1]);
    await files.pickFiles({ allowsMultiple: true });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', multiple: true, copyToCacheDirectory });
  },
);

test('a picked file of unreported size is read in chunks', async () => {
  mockPickedFile([1, 2, 3]);
  const [file] = await files.pickFiles({ allowsMultiple: false });
  const reader = await file.open();
  expect(file).toMatchObject({ name: 'Ride.gpx', sizeBytes: null });
  expect(reader.sizeBytes).toBe(3);
  expect([[...reader.read(2)], [...reader.read(2)], [...reader.read(2)]]).toEqual([[1, 2], [3], []]);
});

test("closing a picked file deletes the copy and keeps the user's file", async () => {
  const source = mockPickedFile([1]);
  const [file] = await files.pickFiles({ allowsMultiple: false });
  (await file.open()).close();
  expect(new Directory(Paths.cache, 'import').list()).toEqual([]);
  expect(source.exists).toBe(true);
});

test('deleting the temporary files keeps the rest of the cache', () => {
  files.createFile('report.csv', 'csv').close();
  const otherFile = new File(Paths.cache, 'font.ttf');
  otherFile.create();
  files.deleteTemporaryFiles();
  expect(new File(Paths.cache, 'export', 'report.csv').exists).toBe(false);
  expect(otherFile.exists).toBe(true);
});
