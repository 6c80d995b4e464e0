/** Reads and writes the single entitlement row. */
export function createEntitlementRepository(database) {
  return {
    async getEntitlement() {
      const row = await database.getFirstAsync('SELECT * FROM entitlement');
      if (!row) return null;
      return {
        installId: row.install_id,
        trialStartedAt: row.trial_started_at,
        isWelcomeCompleted: row.is_welcome_completed === 1,
      };
    },

    async saveEntitlement({ installId, trialStartedAt, isWelcomeCompleted }) {
      await database.runAsync(
        `INSERT OR REPLACE INTO entitlement (id, install_id, trial_started_at, is_welcome_completed)
         VALUES (1, ?, ?, ?)`,
        [installId, trialStartedAt, isWelcomeCompleted ? 1 : 0],
      );
    },

    async markWelcomeCompleted() {
      await database.runAsync('UPDATE entitlement SET is_welcome_completed = 1');
    },
  };
}
