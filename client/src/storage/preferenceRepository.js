export function createPreferenceRepository(database) {
  return {
    async getPreferences() {
      const rows = await database.getAllAsync('SELECT name, json FROM preferences');
      return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
    },

    savePreference(name, value) {
      return database.runAsync('REPLACE INTO preferences (name, json) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]);
    },
  };
}
