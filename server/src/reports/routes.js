import { Router } from 'express';
import { parseJsonBody } from '../http/jsonBody.js';
import { parseInput } from '../http/validation.js';
import { reportInputSchema } from './schemas.js';

export function createReportRouter({ reportService, guardWrite }) {
  const router = Router();

  router.post('/', guardWrite, parseJsonBody, async (request, response) => {
    await reportService.createReport(request.ownerId, parseInput(reportInputSchema, request.body));
    response.status(204).end();
  });

  return router;
}
