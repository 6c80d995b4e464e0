export function createStopRepository(database) {
  return {
    async listStops() {
      const rows = await database.getAllAsync('SELECT * FROM stops ORDER BY rowid');
      return rows.map(({ memberIdsJson, ...stop }) => ({
        ...stop,
        memberIds: JSON.parse(memberIdsJson),
      }));
    },

    saveStop(stop) {
      return database.runAsync(
        `REPLACE INTO stops
           (id, placeId, placeName, offeringId, providerName, date, time, memberIdsJson, plannedTotal)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          stop.id,
          stop.placeId,
          stop.placeName,
          stop.offeringId,
          stop.providerName,
          stop.date,
          stop.time,
          JSON.stringify(stop.memberIds),
          stop.plannedTotal,
        ],
      );
    },

    deleteStop(stopId) {
      return database.runAsync('DELETE FROM stops WHERE id = ?', [stopId]);
    },
  };
}
