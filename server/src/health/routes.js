import { sql } from 'drizzle-orm';
import { Router } from 'express';

export function createHealthRouter({ database }) {
  const router = Router();

  router.get('/', async (_request, response) => {
    await database.orm.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  return router;
}
