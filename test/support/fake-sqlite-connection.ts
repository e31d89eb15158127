/** The part of expo-sqlite's SQLiteDatabase that Drizzle uses, over the sql.js database `sqlJsDatabase`. */
export class FakeSqliteConnection {
  openStatementCount = 0;

  constructor(private readonly sqlJsDatabase) {}

  prepareSync(source) {
    const statement = this.sqlJsDatabase.prepare(source);
    this.openStatementCount++;

    function execute(params, readRow) {
      const rows = [];
      statement.bind(params);
      while (statement.step()) rows.push(readRow());
      return { changes: 0, lastInsertRowId: 0, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
    }

    return {
      executeSync: (params) => execute(params, () => statement.getAsObject()),
      executeForRawResultSync: (params) => execute(params, () => statement.get()),
      finalizeSync: () => {
        statement.free();
        this.openStatementCount--;
      },
    };
  }
}
