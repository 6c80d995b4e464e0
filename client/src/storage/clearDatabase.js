/** Empties every table in one transaction. */
export function clearDatabase(database) {
  return database.withTransactionAsync(async () => {
    const tables = await database.getAllAsync(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    for (const { name } of tables) await database.execAsync(`DELETE FROM "${name}"`);
  });
}
