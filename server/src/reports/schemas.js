import { z } from 'zod';
import { createTextSchema } from '../http/validation.js';
import { MAX_REPORT_REASON_LENGTH } from '../limits.js';

export const reportInputSchema = z
  .object({
    targetType: z.enum(['project', 'part']),
    cloudId: z.guid(),
    reason: createTextSchema(MAX_REPORT_REASON_LENGTH).min(1),
  })
  .meta({ id: 'ReportInput' });
