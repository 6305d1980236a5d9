/**
 * Wraps `sqlite` so that loading and error states can be looked at. After `setDatabaseFault`, reads
 * wait ('stall') or reject ('error') until it is called again with null.
 */
export function createDatabaseFaults(sqlite) {
  let fault = null;
  let stall = Promise.withResolvers();

  async function runRead(read) {
    if (fault === 'stall') await stall.promise;
    if (fault === 'error') throw new Error('simulated database read failure');
    return read();
  }

  async function open() {
    const connection = await sqlite.open();
    return {
      execAsync: (sql) => connection.execAsync(sql),
      runAsync: (sql, params) => connection.runAsync(sql, params),
      getAllAsync: (sql, params) => runRead(() => connection.getAllAsync(sql, params)),
      getFirstAsync: (sql, params) => runRead(() => connection.getFirstAsync(sql, params)),
    };
  }

  function setDatabaseFault(nextFault) {
    fault = nextFault;
    stall.resolve();
    stall = Promise.withResolvers();
  }

  return { sqlite: { open }, setDatabaseFault };
}
