import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform, Share} from 'react-native';
import {getDocumentFile, prepareDocumentFile} from './expoDocumentFiles';
import type {SharingService} from './sharingService';

export const expoSharingService: SharingService = {
  shareText: async (text) => {
    await Share.share({message: text});
  },

  shareFile: (path, options) => shareAsync(getDocumentFile(path).uri, options),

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
