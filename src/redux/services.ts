import type {RecipeSource} from '../api/recipeSource';
import type {Database} from '../database/database';
import type {LinkOpener} from '../device/linkOpener';
import type {NotificationScheduler} from '../device/notificationScheduler';
import type {PhotoPicker} from '../device/photoPicker';
import type {ScreenWakeLock} from '../device/screenWakeLock';
import type {SharingService} from '../device/sharingService';
import type {SpeechEngine} from '../device/speechEngine';
import type {FileStore} from '../device/fileStore';
import type {SqlConnection} from '../database/sqlConnection';

/** Everything that differs between a phone, the browser preview and the tests. */
export interface Services {
  openSqlConnection: () => Promise<SqlConnection>;
  files: FileStore;
  notifications: NotificationScheduler;
  speech: SpeechEngine;
  photos: PhotoPicker;
  sharing: SharingService;
  screenWakeLock: ScreenWakeLock;
  links: LinkOpener;
  /** The host's base URL; the manifest is at `<catalogUrl>/catalog/manifest.json`. */
  catalogUrl: string;
  recipeSource: RecipeSource;
}

/** What endpoints, thunks and listeners receive, once the database is open. */
export interface StoreServices extends Services {
  database: Database;
}
