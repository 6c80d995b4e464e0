/** Stores each paid purchase once, keyed by its transaction id. */
export function createPurchaseRepository(database) {
  return {
    listPurchases() {
      return database.getAllAsync('SELECT transactionId, purchasedAt FROM purchases');
    },

    /** Does nothing when `transactionId` is already stored. */
    async addPurchase({ transactionId, purchasedAt, receipt }) {
      await database.runAsync(
        `INSERT INTO purchases (transactionId, purchasedAt, receipt) VALUES (?, ?, ?)
         ON CONFLICT (transactionId) DO NOTHING`,
        [transactionId, purchasedAt, receipt],
      );
    },

    async removePurchase(transactionId) {
      await database.runAsync('DELETE FROM purchases WHERE transactionId = ?', [transactionId]);
    },
  };
}
