export function createTripRepository(database) {
  return {
    getTrip() {
      return database.getFirstAsync('SELECT startDate, endDate FROM trip');
    },

    saveTrip({ startDate, endDate }) {
      return database.runAsync('REPLACE INTO trip (id, startDate, endDate) VALUES (1, ?, ?)', [
        startDate,
        endDate,
      ]);
    },

    deleteTrip() {
      return database.runAsync('DELETE FROM trip');
    },
  };
}
