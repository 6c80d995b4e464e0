export function createStopRepository(database) {
  return {
    async listStops() {
      const rows = await database.getAllAsync('SELECT * FROM stops ORDER BY rowid');
      return rows.map(({ memberIdsJson, ...stop }) => ({
        ...stop,
        memberIds: JSON.parse(memberIdsJson),
      }));
    },

    // An upsert keeps the rowid, which orders stops that have the same time.
    saveStop(stop) {
      return database.runAsync(
        `INSERT INTO stops
           (id, placeId, placeName, offeringId, providerName, date, time, memberIdsJson, plannedTotal)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
         ON CONFLICT (id) DO UPDATE SET
           placeId = ?2, placeName = ?3, offeringId = ?4, providerName = ?5,
           date = ?6, time = ?7, memberIdsJson = ?8, plannedTotal = ?9`,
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
