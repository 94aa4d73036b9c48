import {shareAsync} from 'expo-sharing';
import {Platform, Share} from 'react-native';
import {bytesByUri, Directory, File, resetFileSystem} from '../../test/fakes/expoFileSystemMock';
import {expoSharingService} from './expoSharingService';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/expoFileSystemMock'));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const PICKED_URI = 'content://downloads/1';
const BACKUP_PATH = 'temporary/backup.zip';
const BACKUP_URI = 'file:///documents/temporary/backup.zip';

beforeEach(resetFileSystem);

afterEach(() => jest.restoreAllMocks());

it('shares text as the message of the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});

  await expoSharingService.shareText('2 tomates');

  expect(share).toHaveBeenCalledWith({message: '2 tomates'});
});

it('shares a file by its file URL', async () => {
  const options = {mimeType: 'application/zip', dialogTitle: 'Sauvegarde'};

  await expoSharingService.shareFile(BACKUP_PATH, options);

  expect(shareAsync).toHaveBeenCalledWith(BACKUP_URI, options);
});

it('copies a file into the picked directory, over an earlier copy', async () => {
  bytesByUri.set(BACKUP_URI, Uint8Array.of(1)).set('file:///cache/backup.zip', Uint8Array.of(2));
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('file:///cache'));

  expect(await expoSharingService.saveFileToDirectory(BACKUP_PATH)).toBe('saved');
  expect(bytesByUri.get('file:///cache/backup.zip')).toEqual(Uint8Array.of(1));
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('reports %s as a canceled save', async (code) => {
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Canceled'), {code}));

  expect(await expoSharingService.saveFileToDirectory(BACKUP_PATH)).toBe('canceled');
});

it('rejects when the directory picker fails', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity found'));

  await expect(expoSharingService.saveFileToDirectory(BACKUP_PATH)).rejects.toThrow('No activity found');
});

it('reports a canceled picker', async () => {
  File.pickFileAsync.mockResolvedValue({canceled: true, result: null});

  expect(await expoSharingService.pickFile(BACKUP_PATH, 3)).toBe('canceled');
});

it.each([
  ['android', 3, 'picked', [PICKED_URI, BACKUP_URI]],
  ['android', 2, 'tooLarge', [PICKED_URI]],
  ['ios', 3, 'picked', [BACKUP_URI]],
  ['ios', 2, 'tooLarge', []],
] as const)('on %s, with a limit of %i, reports 3 bytes as %s and leaves %j', async (os, limit, expected, uris) => {
  jest.replaceProperty(Platform, 'OS', os);
  bytesByUri.set(PICKED_URI, Uint8Array.of(1, 2, 3));
  File.pickFileAsync.mockResolvedValue({canceled: false, result: new File(PICKED_URI)});

  const result = await expoSharingService.pickFile(BACKUP_PATH, limit);

  expect(result).toBe(expected);
  expect([...bytesByUri.keys()]).toEqual(uris);
});
