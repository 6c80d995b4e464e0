/** Reads and writes the single entitlement row. */
export function createEntitlementRepository(database) {
  return {
    async getEntitlement() {
      const row = await database.getFirstAsync(
        'SELECT installId, trialStartedAt, isWelcomeCompleted FROM entitlement',
      );
      return row && { ...row, isWelcomeCompleted: row.isWelcomeCompleted === 1 };
    },

    async saveEntitlement({ installId, trialStartedAt, isWelcomeCompleted }) {
      await database.runAsync(
        `INSERT OR REPLACE INTO entitlement (id, installId, trialStartedAt, isWelcomeCompleted)
         VALUES (1, ?, ?, ?)`,
        [installId, trialStartedAt, isWelcomeCompleted ? 1 : 0],
      );
    },

    async markWelcomeCompleted() {
      await database.runAsync('UPDATE entitlement SET isWelcomeCompleted = 1');
    },
  };
}
