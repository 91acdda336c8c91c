import type { HeadlessDevice } from '../../support/headlessDevice';

/**
 * Lets the device sync, and kills it at its `statementCount`th write or transaction statement if it
 * gets that far. That statement never returns, which blocks the old process's connection permanently.
 */
export async function syncUntilKilled(device: HeadlessDevice, statementCount: number) {
  const { database } = device.adapters;
  const { exec, run } = database;
  let remainingCount = statementCount;

  const wasKilled = await new Promise<boolean>((resolve) => {
    function runUnlessKilled<Result>(runStatement: () => Promise<Result>): Promise<Result> {
      if (--remainingCount > 0) return runStatement();
      resolve(true);
      return new Promise(() => {});
    }
    database.exec = (sql) => runUnlessKilled(() => exec(sql));
    database.run = (sql, parameters) => runUnlessKilled(() => run(sql, parameters));
    void device.sync().then(() => resolve(false));
  });

  Object.assign(database, { exec, run });
  if (wasKilled || remainingCount <= 0) await device.restart();
}
