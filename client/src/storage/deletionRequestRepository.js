/** Reads and writes the latest server-side deletion request. A row without a reference is queued. */
export function createDeletionRequestRepository(database) {
  return {
    async getRequest() {
      const row = await database.getFirstAsync('SELECT reference FROM deletionRequest');
      if (!row) return null;
      if (row.reference === null) return { status: 'queued' };
      return { status: 'acknowledged', reference: row.reference };
    },

    async saveRequest({ reference = null }) {
      await database.runAsync(
        'INSERT OR REPLACE INTO deletionRequest (id, reference) VALUES (1, ?)',
        [reference],
      );
    },
  };
}
