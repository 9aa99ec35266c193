import type { SqlConnection, SqlExecutor } from '@/adapters/sql-connection';

/** One connection behind one queue, so that no statement interleaves with a transaction. */
export interface Database extends SqlExecutor {
  /**
   * Commits if `operation` resolves and rolls back if it rejects. `operation` must use the
   * `transaction` argument: a call on the database would wait for the transaction forever.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  return {
    query: (sql, parameters) => enqueueTask(() => connection.query(sql, parameters)),
    run: (sql, parameters) => enqueueTask(() => connection.run(sql, parameters)),
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    runTransaction: (operation) =>
      enqueueTask(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await operation(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After a disk-full error SQLite has rolled back already, and ROLLBACK itself fails.
          await Promise.allSettled([connection.executeScript('ROLLBACK')]);
          throw error;
        }
      }),
  };
}
