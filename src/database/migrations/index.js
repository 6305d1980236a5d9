import { inventoryMigration } from './001Inventory';
import { importsMigration } from './002Imports';
import { projectsMigration } from './003Projects';
import { uploadedPhotosMigration } from './004UploadedPhotos';
import { backupMigration } from './005Backup';

/** Append only. A database's `user_version` is the number of migrations applied to it. */
export const MIGRATIONS = [
  inventoryMigration,
  importsMigration,
  projectsMigration,
  uploadedPhotosMigration,
  backupMigration,
];
