import RNFS from 'react-native-fs';
import { fileSystem, readExternalFileAsBase64 } from './fileSystem';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('the root is an encoded file URL', () => {
  expect(fileSystem.rootUrl).toBe('file:///App%20Data/Documents');
});

test('directories are kept out of iOS backups', async () => {
  await fileSystem.createDirectory('charts');
  expect(RNFS.mkdir).toHaveBeenCalledWith('/App Data/Documents/charts', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('bytes are written as Base64', async () => {
  await fileSystem.writeFile('a', Uint8Array.of(0xff, 0xd8, 0xff, 0));
  expect(RNFS.writeFile).toHaveBeenCalledWith('/App Data/Documents/a', '/9j/AA==', 'base64');
});

test('bytes are read as Base64', async () => {
  jest.mocked(RNFS.readFile).mockResolvedValue('/9j/AA==');
  expect([...(await fileSystem.readFile('a'))]).toEqual([0xff, 0xd8, 0xff, 0]);
});

test.each([
  ['/App/Documents/Inbox/a.gpx', [['/App/Documents/Inbox/a.gpx']]],
  ['/Shared/a.gpx', []],
])('reading %s deletes only the copy that iOS made', async (path, expectedCalls) => {
  jest.mocked(RNFS.stat).mockResolvedValue({ size: 1 } as RNFS.StatResult);
  await readExternalFileAsBase64(`file://${path}`, () => {});
  expect(jest.mocked(RNFS.unlink).mock.calls).toEqual(expectedCalls);
});

test('a move resolves both paths against the root', async () => {
  await fileSystem.moveFile('a', 'b');
  expect(RNFS.moveFile).toHaveBeenCalledWith('/App Data/Documents/a', '/App Data/Documents/b');
});

test('a listing has files with their sizes, and no directories', async () => {
  jest.mocked(RNFS.exists).mockResolvedValue(true);
  jest.mocked(RNFS.readDir).mockResolvedValue([
    { name: '1.tile', size: 9, isFile: () => true },
    { name: '2', size: 0, isFile: () => false },
  ] as RNFS.ReadDirItem[]);
  expect(await fileSystem.listFiles('charts')).toEqual([{ name: '1.tile', sizeBytes: 9 }]);
});

test('a missing path lists as empty and deletes without an error', async () => {
  jest.mocked(RNFS.exists).mockResolvedValue(false);
  jest.mocked(RNFS.readDir).mockRejectedValue(new Error('Folder does not exist'));
  jest.mocked(RNFS.unlink).mockRejectedValue(new Error('File does not exist'));
  expect(await fileSystem.listFiles('charts')).toEqual([]);
  await expect(fileSystem.deletePath('charts')).resolves.toBeUndefined();
});
