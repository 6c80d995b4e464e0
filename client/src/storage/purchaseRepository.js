/** Stores each paid purchase once, keyed by its transaction id. */
export function createPurchaseRepository(database) {
  return {
    listPurchases() {
      return database.getAllAsync(
        'SELECT transaction_id AS transactionId, purchased_at AS purchasedAt FROM purchases',
      );
    },

    /** Does nothing when `transactionId` is already stored. */
    async addPurchase({ transactionId, purchasedAt, receipt }) {
      await database.runAsync(
        `INSERT INTO purchases (transaction_id, purchased_at, receipt) VALUES (?, ?, ?)
         ON CONFLICT (transaction_id) DO NOTHING`,
        [transactionId, purchasedAt, receipt],
      );
    },

    async removePurchase(transactionId) {
      await database.runAsync('DELETE FROM purchases WHERE transaction_id = ?', [transactionId]);
    },
  };
}
