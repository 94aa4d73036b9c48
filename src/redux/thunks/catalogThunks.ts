import {resumeCatalogImages, syncCatalog} from '../../catalogSync/syncCatalog';
import {downloadEnded, downloadProgressed, downloadStarted} from '../slices/catalogDownloadSlice';
import type {AppThunk} from './createAppThunk';

const runDownload =
  (download: typeof syncCatalog): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    if (getState().catalogDownload.isRunning) {
      return;
    }
    dispatch(downloadStarted());
    dispatch(downloadEnded(await download(services, (progress) => dispatch(downloadProgressed(progress)))));
  };

/** The first download, or a check for an update. */
export const downloadCatalog = () => runDownload(syncCatalog);

/** Makes no request when no picture is missing. */
export const downloadMissingImages = () => runDownload(resumeCatalogImages);
