import { z } from 'zod';

import { RETAILER_REGIONS } from '../buying/retailerUrls';
import { PART_SORT_FIELDS } from '../inventory/part';
import { PAPERS } from '../labels/labelLayout';

const PREFERENCE_SCHEMAS = {
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.string(),
  retailerRegion: z.enum(RETAILER_REGIONS).nullable(),
  partSort: z.object({
    field: z.enum(PART_SORT_FIELDS),
    isDescending: z.boolean(),
  }),
  lastScanBinId: z.string().nullable(),
  labelPaper: z.enum(Object.keys(PAPERS)).nullable(),
  hasAcceptedRules: z.boolean(),
  hiddenAuthors: z.array(
    z.object({ ownerId: z.string(), recordTitle: z.string(), hiddenAt: z.int() }),
  ),
};

/** Drops unknown and invalid preferences: losing one is no reason to refuse a whole backup. */
export function selectBackupPreferences(preferences) {
  return Object.fromEntries(
    Object.entries(PREFERENCE_SCHEMAS)
      .filter(([name, schema]) => schema.safeParse(preferences[name]).success)
      .map(([name]) => [name, preferences[name]]),
  );
}
