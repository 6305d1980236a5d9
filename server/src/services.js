import { openDatabase } from './database/connection.js';
import { parts, projects } from './database/schema.js';
import { createMediaStorage } from './media/mediaStorage.js';
import { createPhotoService } from './media/photoService.js';
import { createModerationService } from './moderation/moderationService.js';
import { partListColumns } from './parts/mapping.js';
import { projectListColumns } from './projects/mapping.js';
import { createRecordStore } from './records/recordStore.js';
import { createReportService } from './reports/reportService.js';

/** Wires the storage layer for the server and the command line. Close `database` when done. */
export function createServices(config, logger) {
  const database = openDatabase(config.database, logger);
  const mediaStorage = createMediaStorage(config.mediaDirectory);
  const photoService = createPhotoService({ database, mediaStorage, logger });
  const projectStore = createRecordStore({
    database,
    photoService,
    table: projects,
    listColumns: projectListColumns,
  });
  const partStore = createRecordStore({
    database,
    photoService,
    table: parts,
    listColumns: partListColumns,
  });

  return {
    database,
    mediaStorage,
    photoService,
    projectStore,
    partStore,
    reportService: createReportService({ database, projectStore, partStore }),
    moderationService: createModerationService({ database, projectStore, partStore }),
  };
}
