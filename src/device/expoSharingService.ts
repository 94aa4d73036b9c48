import {Directory, File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform, Share} from 'react-native';
import {getDocumentFile, prepareDocumentFile} from './expoDocumentFiles';
import type {SharingService} from './sharingService';

// Android's code, then that of iOS.
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Unlike the file picker, the directory picker rejects when the user cancels. */
const pickDirectory = async (): Promise<Directory | null> => {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
};

export const expoSharingService: SharingService = {
  shareText: async (text) => {
    await Share.share({message: text});
  },

  shareFile: (path, options) => shareAsync(getDocumentFile(path).uri, options),

  saveFileToDirectory: async (path) => {
    const directory = await pickDirectory();
    if (directory === null) return 'canceled';
    await getDocumentFile(path).copy(directory, {overwrite: true});
    return 'saved';
  },

  pickFile: async (destinationPath, maxByteCount) => {
    // Messaging apps and cloud drives label a zip file with various types, so a filter would hide valid files.
    const {result: file} = await File.pickFileAsync({mimeTypes: '*/*'});
    if (file === null) return 'canceled';
    try {
      if (file.size > maxByteCount) return 'tooLarge';
      await file.copy(prepareDocumentFile(destinationPath), {overwrite: true});
      return 'picked';
    } finally {
      // iOS hands over a copy that `clearCache` does not reach. On Android, `file` is the user's original.
      if (Platform.OS === 'ios') file.delete();
    }
  },
};
