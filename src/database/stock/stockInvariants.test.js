import fc from 'fast-check';

import { openTestServices } from '../../../dev/testing/inventory';
import { applyOperations, operationSequence } from '../../../dev/testing/operationSequences';

/** `sql` selects the rows that break an invariant. It runs after each operation. */
function expectNoRowsAfterAnyOperation(sql) {
  return fc.assert(
    fc.asyncProperty(operationSequence, async (operations) => {
      const services = await openTestServices();
      await applyOperations(services, operations, async () => {
        expect(await services.database.getAll(sql)).toEqual([]);
      });
    }),
    { seed: 1, numRuns: 100 },
  );
}

test('each stock entry equals the sum of its movements, which is 0 where there is none', async () => {
  await expectNoRowsAfterAnyOperation(
    `SELECT part_id, bin_id, sum(amount) AS difference FROM (
       SELECT part_id, bin_id, quantity AS amount FROM stock_entry
       UNION ALL SELECT part_id, bin_id, -delta FROM stock_movement
     ) GROUP BY part_id, bin_id HAVING difference <> 0`,
  );
});

test("each part's total equals the sum of its stock entries", async () => {
  await expectNoRowsAfterAnyOperation(
    `SELECT id, total_quantity FROM part
     WHERE total_quantity <> (SELECT total(quantity) FROM stock_entry WHERE part_id = part.id)`,
  );
});
