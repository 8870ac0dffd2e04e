import { pick } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { documents } from './documents';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  readFile: jest.fn(async () => ''),
  stat: jest.fn(async () => ({ size: 5 })),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const acceptSize = () => {};

beforeEach(() => jest.clearAllMocks());

test('a picked document has its URL, name and size', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://1', name: 'a.gpx', size: 5 }] as never);
  expect(await documents.pickDocument()).toEqual({
    url: 'content://1',
    name: 'a.gpx',
    sizeBytes: 5,
  });
});

test('cancelling the picker is no error', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documents.pickDocument()).toBeNull();
});

test('a document of several slices is read byte for byte', async () => {
  const bytes = Buffer.alloc(500_002, 'ridge\u00ff');
  jest.mocked(RNFS.readFile).mockResolvedValueOnce(bytes.toString('base64'));
  expect(bytes.equals(await documents.readDocument('content://1', acceptSize))).toBe(true);
});

test('a file URL is read at its decoded path', async () => {
  await documents.readDocument('file:///Inbox/Elk%20camp.gpx', acceptSize);
  expect(RNFS.readFile).toHaveBeenCalledWith('/Inbox/Elk camp.gpx', 'base64');
});

test('a refused document is not loaded, and its copy is deleted', async () => {
  const refuseSize = (sizeBytes: number) => {
    throw new Error(`${sizeBytes} bytes`);
  };
  await expect(documents.readDocument('content://1', refuseSize)).rejects.toThrow('5 bytes');
  expect(RNFS.readFile).not.toHaveBeenCalled();
  expect(RNFS.unlink).toHaveBeenCalledWith(jest.mocked(RNFS.copyFile).mock.calls[0]![1]);
});

test('a temporary file is shared from the cache directory', async () => {
  const url = await documents.writeTemporaryFile('Elk camp.gpx', '<gpx/>');
  await documents.shareFiles([url], 'application/gpx+xml');
  expect(RNFS.writeFile).toHaveBeenCalledWith('/cache/Elk camp.gpx', '<gpx/>', 'utf8');
  expect(Share.open).toHaveBeenCalledWith({
    urls: ['file:///cache/Elk%20camp.gpx'],
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});
