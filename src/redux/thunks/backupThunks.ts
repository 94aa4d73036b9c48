import {exportBackup} from '../../backup/exportBackup';
import {discardPickedBackup, pickBackup} from '../../backup/pickBackup';
import type {TransferOptions} from '../../backup/processWithProgress';
import {restoreBackup, type RestoreReport} from '../../backup/restoreBackup';
import {BACKUP_MIME_TYPE} from '../../domain/backup/backupContent';
import {mergeSettings} from '../../domain/backup/mergeSettings';
import {i18n} from '../../i18n/i18n';
import {ALL_TAGS, baseApi} from '../endpoints/baseApi';
import {settingsChanged} from '../slices/settingsSlice';
import {createAppThunk} from './createAppThunk';

type ProgressListener = TransferOptions['onProgress'];

export interface RestoredBackup {
  status: 'restored';
  report: RestoreReport;
  hasChangedSettings: boolean;
}

export const createBackupFile = createAppThunk(
  'backup/create',
  (onProgress: ProgressListener, {extra, getState, signal}) =>
    exportBackup(extra, getState().settings, {signal, onProgress}),
);

export const shareBackupFile = createAppThunk('backup/share', (path: string, {extra}) =>
  extra.sharing.shareFile(path, {mimeType: BACKUP_MIME_TYPE, dialogTitle: i18n.t('backup.send')}),
);

export const saveBackupFile = createAppThunk('backup/save', (path: string, {extra}) =>
  extra.sharing.saveFileToDirectory(path),
);

export const pickBackupFile = createAppThunk('backup/pick', (onProgress: ProgressListener, {extra, signal}) =>
  pickBackup(extra, {signal, onProgress}),
);

export const discardBackupFile = createAppThunk('backup/discard', (_: void, {extra}) =>
  discardPickedBackup(extra.files),
);

export const restoreBackupFile = createAppThunk(
  'backup/restore',
  async (onProgress: ProgressListener, {dispatch, extra, getState, signal}): Promise<RestoredBackup> => {
    let hasChangedSettings = false;
    const report = await restoreBackup(extra, {
      signal,
      onProgress,
      onCommit: (backupSettings) => {
        const changes = mergeSettings(getState().settings, backupSettings);
        hasChangedSettings = Object.keys(changes).length > 0;
        dispatch(settingsChanged(changes));
        dispatch(baseApi.util.invalidateTags([...ALL_TAGS]));
      },
    });
    return {status: 'restored', report, hasChangedSettings};
  },
);
