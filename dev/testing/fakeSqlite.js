import Database from 'better-sqlite3';

const WRITE_STATEMENT_PATTERN = /^\s*(WITH\b.*\b)?(INSERT|UPDATE|DELETE|REPLACE)\s/is;

/** expo-sqlite binds booleans and undefined, which better-sqlite3 refuses. */
function convertParameters(parameters = []) {
  return parameters.map((value) => (typeof value === 'boolean' ? Number(value) : (value ?? null)));
}

/**
 * Real SQLite behind expo-sqlite's async interface. Every `open()` reaches the same data, as the
 * same file does after an app restart.
 */
export function createFakeSqlite({ filePath = ':memory:' } = {}) {
  const database = new Database(filePath);
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  let writesUntilFailure = Infinity;

  async function execute(sql, operation) {
    if (WRITE_STATEMENT_PATTERN.test(sql)) {
      writesUntilFailure -= 1;
      if (writesUntilFailure === 0) {
        writesUntilFailure = Infinity;
        throw new Error('database or disk is full');
      }
    }
    try {
      return operation();
    } catch (error) {
      // The addon's error class belongs to the first test file that loaded it, so other files
      // would not recognize it as an Error.
      throw new Error(error.message, { cause: error });
    }
  }

  function runStatement(sql, parameters) {
    const result = database.prepare(sql).run(convertParameters(parameters));
    return { changes: result.changes, lastInsertRowId: result.lastInsertRowid };
  }

  function selectRows(sql, parameters) {
    const statement = database.prepare(sql);
    if (!statement.reader) {
      runStatement(sql, parameters);
      return [];
    }
    return Array.from(statement.all(convertParameters(parameters)));
  }

  const connection = {
    execAsync: async (sql) => {
      await execute(sql, () => database.exec(sql));
    },
    runAsync: (sql, parameters) => execute(sql, () => runStatement(sql, parameters)),
    getAllAsync: (sql, parameters) => execute(sql, () => selectRows(sql, parameters)),
    getFirstAsync: (sql, parameters) => execute(sql, () => selectRows(sql, parameters)[0] ?? null),
  };

  return {
    open: async () => connection,
    /** Fails one INSERT, UPDATE or DELETE. `writeNumber` 1 is the next one. */
    failAtWrite(writeNumber) {
      writesUntilFailure = writeNumber;
    },
  };
}
