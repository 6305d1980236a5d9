/**
 * @typedef {object} Database
 * @property {(sql: string) => Promise<void>} execute Runs a script without parameters.
 * @property {(sql: string, params?: unknown[]) => Promise<{ changes: number }>} run
 * @property {(sql: string, params?: unknown[]) => Promise<object[]>} getAll
 * @property {(sql: string, params?: unknown[]) => Promise<object | null>} getFirst
 * @property {(work: (transaction: Database) => Promise<any>) => Promise<any>} transaction
 *   `work` must use its argument: the outer database waits for the transaction to end. A
 *   transaction started on a transaction joins it, so repository functions compose.
 * @property {() => string} createId
 */

/**
 * Serializes all access to one SQLite connection. expo-sqlite's own transactions do not isolate:
 * a concurrent statement would join the open transaction and be lost in its rollback.
 *
 * @returns {Database}
 */
export function createDatabase(connection, createId) {
  const transaction = {
    createId,
    execute: (sql) => connection.execAsync(sql),
    run: (sql, params = []) => connection.runAsync(sql, params),
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    getFirst: (sql, params = []) => connection.getFirstAsync(sql, params),
    transaction: (work) => work(transaction),
  };

  let queueTail = Promise.resolve();
  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  async function runTransaction(work) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await work(transaction);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back by itself, and ROLLBACK would hide that cause.
      await connection.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    createId,
    execute: (sql) => enqueueTask(() => transaction.execute(sql)),
    run: (sql, params) => enqueueTask(() => transaction.run(sql, params)),
    getAll: (sql, params) => enqueueTask(() => transaction.getAll(sql, params)),
    getFirst: (sql, params) => enqueueTask(() => transaction.getFirst(sql, params)),
    transaction: (work) => enqueueTask(() => runTransaction(work)),
  };
}
