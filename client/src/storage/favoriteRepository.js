export function createFavoriteRepository(database) {
  return {
    listFavorites() {
      return database.getAllAsync('SELECT * FROM favorites ORDER BY savedAt DESC, placeId');
    },

    saveFavorite({ placeId, placeName, note, savedAt }) {
      return database.runAsync(
        'REPLACE INTO favorites (placeId, placeName, note, savedAt) VALUES (?, ?, ?, ?)',
        [placeId, placeName, note, savedAt],
      );
    },

    deleteFavorite(placeId) {
      return database.runAsync('DELETE FROM favorites WHERE placeId = ?', [placeId]);
    },
  };
}
