import type { FakeServices } from './fakes/createFakeServices';

export interface StatementInterceptor {
  /** Makes every later statement that matches `pattern` reject, or none when it is null. */
  failStatements(pattern: RegExp | null): void;
  executedStatements: string[];
}

/** Call this before the app opens its database. */
export function interceptStatements({
  databaseDriver,
}: FakeServices): StatementInterceptor {
  const openConnection = databaseDriver.open;
  const executedStatements: string[] = [];
  let failingPattern: RegExp | null = null;
  databaseDriver.open = async options => {
    const connection = await openConnection(options);
    return {
      close: connection.close,
      async execute(sql, parameters) {
        executedStatements.push(sql);
        if (failingPattern?.test(sql)) {
          throw new Error('database or disk is full');
        }
        return connection.execute(sql, parameters);
      },
    };
  };
  return {
    executedStatements,
    failStatements(pattern) {
      failingPattern = pattern;
    },
  };
}
