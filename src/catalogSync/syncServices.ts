import type {CatalogClientServices} from '../api/catalogClient';
import type {Database} from '../database/database';

export interface CatalogSyncServices extends CatalogClientServices {
  database: Database;
}
